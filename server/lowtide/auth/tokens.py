"""Session tokens. A token only names its session, whose row decides expiry and revocation."""

from datetime import UTC, datetime
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def encode_session_token(auth_session_id: UUID, secret_key: SecretStr) -> str:
    claims = {"jti": str(auth_session_id), "iat": datetime.now(UTC)}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def decode_session_token(token: str, secret_key: SecretStr) -> UUID | None:
    """Return the session id in `token`, or None if this server did not sign it."""
    try:
        # Another worker's clock may be ahead, which would put "iat" in the future.
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            [ALGORITHM],
            options={"require": ["jti"], "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["jti"])
