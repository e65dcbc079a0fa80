from datetime import timedelta

from lowtide.push.sender import PushMessage

MESSAGE = PushMessage(
    token="abc123",
    apns_environment="production",
    title="Today's quote",
    body="Let the day be finished.",
    data={"kind": "quote", "date": "2027-01-10"},
    android_channel_id="quote_v1",
    collapse_id="quote-2027-01-10",
    time_to_live=timedelta(hours=4),
)


async def register_token(client, **fields):
    registration = {"token": "abc123", "platform": "ios", "timeZone": "UTC", "time": "08:00"}
    return await client.put("/push/token", json=registration | fields)
