"""APNs: checks the provider token and the topic, then gives the scripted responses or 200."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec

from dev.apns_server import ApnsResponse
from dev.keys import encode_private_key

KEY_ID = "KEY0123456"
TEAM_ID = "TEAM012345"
TOPIC = "com.example.lowtide"
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PUBLIC_KEY = PRIVATE_KEY.public_key()
SIGNING_KEY = encode_private_key(PRIVATE_KEY)


class ApnsMock:
    def __init__(self):
        self.requests = []
        self.responses = []

    def handle_request(self, request):
        self.requests.append(request)
        provider_token = request.headers["authorization"].removeprefix("bearer ")
        try:
            claims = jwt.decode(provider_token, PUBLIC_KEY, algorithms=["ES256"], issuer=TEAM_ID)
        except jwt.InvalidTokenError:
            return ApnsResponse(403, {"reason": "InvalidProviderToken"})
        if jwt.get_unverified_header(provider_token)["kid"] != KEY_ID:
            return ApnsResponse(403, {"reason": "InvalidProviderToken"})
        if time.time() - claims["iat"] > 3600:
            return ApnsResponse(403, {"reason": "ExpiredProviderToken"})
        if request.headers["apns-topic"] != TOPIC:
            return ApnsResponse(400, {"reason": "BadTopic"})
        return self.responses.pop(0) if self.responses else ApnsResponse()
