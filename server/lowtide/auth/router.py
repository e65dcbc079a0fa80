"""The sign-in and account endpoints."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lowtide.auth import service
from lowtide.auth.schemas import CodeRequest, CodeResponse, SignInRequest, SignInResponse
from lowtide.auth.settings import AuthSettings
from lowtide.auth.tokens import decode_session_token, encode_session_token
from lowtide.database import DatabaseSession, open_autocommit_session
from lowtide.dependencies import ClientAddress, InstallId
from lowtide.entitlements.access import get_entitlement
from lowtide.entitlements.service import assign_purchases_to_account
from lowtide.rate_limits import create_client_rate_limit, enforce_rate_limit


async def get_auth_settings(request: Request) -> AuthSettings:
    settings: AuthSettings = request.app.state.settings
    return settings


CurrentSettings = Annotated[AuthSettings, Depends(get_auth_settings)]


async def get_auth_session_id(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    settings: CurrentSettings,
) -> UUID:
    token = credentials.credentials if credentials else ""
    auth_session_id = decode_session_token(token, settings.secret_key)
    if auth_session_id is None:
        raise service.build_invalid_session_error()
    return auth_session_id


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


RATE_LIMIT = create_client_rate_limit(
    "auth", lambda settings: settings.auth_requests_per_client_per_minute
)

router = APIRouter(dependencies=[RATE_LIMIT])


@router.post("/auth/code")
async def request_code(
    body: CodeRequest,
    request: Request,
    session: DatabaseSession,
    client_address: ClientAddress,
    settings: CurrentSettings,
) -> CodeResponse:
    """Mails a sign-in code. The response is the same whether or not the address has an account."""
    hour = timedelta(hours=1)
    # The resend interval comes first, so that repeated taps do not use up the hourly limits.
    limits = (
        ("code_resend", body.email, 1, timedelta(seconds=settings.auth_resend_interval_sec)),
        ("code_client", client_address, settings.auth_codes_per_client_per_hour, hour),
        ("code_address", body.email, settings.auth_codes_per_address_per_hour, hour),
    )
    async with open_autocommit_session(request.app.state.session_factory) as limit_session:
        for scope, key, limit, window in limits:
            await enforce_rate_limit(
                limit_session, scope=scope, key=key, limit=limit, window=window
            )
    mailer = request.app.state.gateways.mailer
    await service.send_sign_in_code(session, mailer=mailer, email=body.email)
    return CodeResponse(resend_after_sec=settings.auth_resend_interval_sec)


@router.post("/auth/verify")
async def sign_in(
    body: SignInRequest, install_id: InstallId, session: DatabaseSession, settings: CurrentSettings
) -> SignInResponse:
    """Exchanges a code for a session token. The first sign-in creates the account."""
    await service.consume_sign_in_code(session, email=body.email, code=body.code)
    auth_session_id = await service.create_auth_session(
        session, email=body.email, install_id=install_id
    )
    await assign_purchases_to_account(session, install_id=install_id)
    return SignInResponse(
        token=encode_session_token(auth_session_id, settings.secret_key),
        email=body.email,
        entitlement=await get_entitlement(session, install_id=install_id),
    )


@router.post("/auth/signout", status_code=204)
async def sign_out(auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    """Revokes the bearer token. Succeeds again for a token that is already revoked."""
    await service.revoke_auth_session(session, auth_session_id=auth_session_id)


@router.delete("/account", status_code=204)
async def delete_account(auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    """Deletes the account and signs out all its installs."""
    await service.delete_signed_in_account(session, auth_session_id=auth_session_id)
