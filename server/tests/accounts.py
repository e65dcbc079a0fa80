"""Signs in and buys through the API, as the app does."""

import re

EMAIL = "listener@example.com"
MONTHLY = "lowtide.premium.monthly"
LIFETIME = "lowtide.premium.lifetime"
FREE_ENTITLEMENT = {"premium": False, "plan": "none", "expiresAt": None}
LIFETIME_ENTITLEMENT = {"premium": True, "plan": "lifetime", "expiresAt": None}
INVALID_RECEIPT = (400, "invalid_receipt")
STORE_UNAVAILABLE = (503, "store_unavailable")


async def request_code(client, gateways, email=EMAIL):
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    return re.search(r"\d{6}", gateways.mailer.last_text_by_recipient[email])[0]


async def submit_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, gateways, email=EMAIL):
    response = await submit_code(client, await request_code(client, gateways, email), email)
    return response.raise_for_status().json()


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


async def submit_receipt(client, product_id, token, platform="ios"):
    receipt = {"platform": platform, "productId": product_id, "token": token}
    return await client.post("/entitlement/verify", json={"receipt": receipt})


async def verify_held_purchases(client):
    return await client.post("/entitlement/verify", json={"receipt": None})


async def fetch_entitlement(client):
    return (await verify_held_purchases(client)).raise_for_status().json()
