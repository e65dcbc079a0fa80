"""Google's OAuth token endpoint. Include its router in the mock of an API that needs a token."""

import json
import secrets
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

from dev.keys import encode_private_key

CLIENT_EMAIL = "lowtide@example.com"
PROJECT_ID = "lowtide-test"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GoogleOAuthMock:
    def __init__(self, scope):
        self.scope = scope
        self.issued_token_count = 0
        self._valid_tokens = set()
        self.router = APIRouter()
        self.router.add_api_route("/token", self._issue_token, methods=["POST"])

    def write_service_account(self, path, base_url):
        service_account = {
            "type": "service_account",
            "client_email": CLIENT_EMAIL,
            "private_key": encode_private_key(PRIVATE_KEY),
            "private_key_id": "key-1",
            "project_id": PROJECT_ID,
            "token_uri": f"{base_url}/token",
        }
        path.write_text(json.dumps(service_account))
        return path

    def is_authorized(self, request):
        authorization = request.headers.get("authorization", "")
        return authorization.removeprefix("Bearer ") in self._valid_tokens

    def revoke_tokens(self):
        self._valid_tokens.clear()

    async def _issue_token(self, request: Request):
        form = parse_qs((await request.body()).decode())
        claims = jwt.decode(
            form["assertion"][0],
            PRIVATE_KEY.public_key(),
            algorithms=["RS256"],
            audience="https://oauth2.googleapis.com/token",
            issuer=CLIENT_EMAIL,
        )
        is_jwt_grant = form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        if not is_jwt_grant or claims["scope"] != self.scope:
            return JSONResponse({"error": "invalid_grant"}, status_code=400)
        access_token = secrets.token_urlsafe()
        self._valid_tokens.add(access_token)
        self.issued_token_count += 1
        return {"access_token": access_token, "expires_in": 3599, "token_type": "Bearer"}
