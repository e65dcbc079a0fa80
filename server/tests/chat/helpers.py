import json


def build_body(text="Hello", **fields):
    return {"messages": [{"role": "user", "text": text}], **fields}


async def send_message(client, text="Hello", **fields):
    return await client.post("/chat", json=build_body(text, **fields))


async def send_messages(client, count, **fields):
    for _ in range(count):
        (await send_message(client, **fields)).raise_for_status()


async def get_remaining_messages(client):
    return (await client.get("/chat/usage")).json()["remainingMessages"]


def parse_events(response):
    """Return (name, data) for each server-sent event."""
    blocks = response.text.removesuffix("\r\n\r\n").split("\r\n\r\n")
    events = [dict(line.split(": ", 1) for line in block.split("\r\n")) for block in blocks]
    return [(event["event"], json.loads(event["data"])) for event in events]


def get_reply_text(response):
    return "".join(data["text"] for name, data in parse_events(response) if name == "delta")
