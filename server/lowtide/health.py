"""The liveness probe."""

from typing import Literal

from fastapi import APIRouter

from lowtide.schemas import ApiModel

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    """Succeeds without the database: a worker that lacks it still serves the catalog."""
    return Health()
