from fastapi import APIRouter, Request

from lowtide.clock import Clock
from lowtide.database import DatabaseSession
from lowtide.dependencies import InstallId
from lowtide.push import service
from lowtide.push.schemas import PushRegistration
from lowtide.rate_limits import create_client_rate_limit

RATE_LIMIT = create_client_rate_limit(
    "push", lambda settings: settings.push_requests_per_client_per_minute
)

router = APIRouter(tags=["push"], dependencies=[RATE_LIMIT])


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
