"""FCM and its token endpoint: checks the request, then gives the scripted responses or 200."""

import asyncio

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.mocks.google_oauth import PROJECT_ID, GoogleOAuthMock


def create_fcm_error(status_code, error_code=None, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    details = [{**detail, "errorCode": error_code}] if error_code else []
    return JSONResponse({"error": {"code": status_code, "details": details}}, status_code, headers)


class FcmMock:
    def __init__(self):
        self.oauth = GoogleOAuthMock("https://www.googleapis.com/auth/firebase.messaging")
        self.messages = []
        self.responses = []
        self.delay_sec = 0
        self.app = FastAPI()
        self.app.include_router(self.oauth.router)
        self.app.post(f"/v1/projects/{PROJECT_ID}/messages:send")(self._send_message)

    async def _send_message(self, request: Request):
        if not self.oauth.is_authorized(request):
            return create_fcm_error(401)
        message = (await request.json())["message"]
        if not all(isinstance(value, str) for value in message["data"].values()):
            return create_fcm_error(400, "INVALID_ARGUMENT")
        self.messages.append(message)
        await asyncio.sleep(self.delay_sec)
        if self.responses:
            return self.responses.pop(0)
        return {"name": f"projects/{PROJECT_ID}/messages/{len(self.messages)}"}
