from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from lowtide.clock import Clock
from lowtide.database import DatabaseSession
from lowtide.dependencies import ClientAddress, InstallId
from lowtide.push import service
from lowtide.push.schemas import PushRegistration
from lowtide.push.settings import PushSettings
from lowtide.rate_limits import enforce_rate_limit


async def _limit_request_rate(
    request: Request, session: DatabaseSession, client_address: ClientAddress
) -> None:
    settings: PushSettings = request.app.state.settings
    await enforce_rate_limit(
        session,
        scope="push",
        key=client_address,
        limit=settings.push_requests_per_client_per_minute,
        window=timedelta(minutes=1),
    )


router = APIRouter(tags=["push"], dependencies=[Depends(_limit_request_rate)])


@router.put("/push/token", status_code=204)
async def register_push_token(
    registration: PushRegistration,
    install_id: InstallId,
    session: DatabaseSession,
    request: Request,
) -> None:
    """Turn the daily quote on for this install, or replace its token, time zone or time."""
    clock: Clock = request.app.state.gateways.clock
    await service.register_device(
        session, install_id=install_id, registration=registration, now=clock()
    )


@router.delete("/push/token", status_code=204)
async def delete_push_token(install_id: InstallId, session: DatabaseSession) -> None:
    """Turn the daily quote off and delete the token. It succeeds if there is none."""
    await service.unregister_device(session, install_id=install_id)
