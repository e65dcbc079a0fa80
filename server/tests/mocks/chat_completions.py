"""An OpenAI-compatible endpoint that streams a script of bytes and delays in seconds."""

import asyncio
import json

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, StreamingResponse


def encode_event(data):
    return f"data: {json.dumps(data, ensure_ascii=False)}\n\n".encode()


def encode_delta(content, **other_fields):
    delta = {"content": content, **other_fields}
    return encode_event({"choices": [{"index": 0, "delta": delta, "finish_reason": None}]})


FINISH = encode_event({"choices": [{"index": 0, "delta": {}, "finish_reason": "stop"}]})
DONE = b"data: [DONE]\n\n"
ERROR = encode_event({"error": {"message": "out of memory", "type": "server_error", "code": None}})
STALL_SEC = 60


class ChatCompletionsMock:
    def __init__(self):
        self.script = [encode_delta("Hello"), encode_delta(" there"), FINISH, DONE]
        self.status_code = 200
        self.request_body = None
        self.request_headers = None
        self.stream_started = asyncio.Event()
        self.stream_closed = asyncio.Event()
        self.app = FastAPI()
        self.app.post("/v1/chat/completions")(self._create_completion)

    async def _create_completion(self, request: Request):
        self.request_body = await request.json()
        self.request_headers = request.headers
        if self.status_code != 200:
            return JSONResponse({"error": {"message": "refused"}}, self.status_code)
        return StreamingResponse(self._run_script(), media_type="text/event-stream")

    async def _run_script(self):
        self.stream_started.set()
        try:
            for step in self.script:
                if isinstance(step, bytes):
                    yield step
                else:
                    await asyncio.sleep(step)
        finally:
            self.stream_closed.set()
