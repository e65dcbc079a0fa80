"""`GET /catalog` and `GET /media/...`.

These are the busiest routes, so they read the request directly rather than through dependencies,
and open a database session only for a premium file.
"""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from fastapi.routing import APIRoute

from lowtide.auth.tokens import decode_session_token
from lowtide.catalog.media_files import MediaFileError
from lowtide.catalog.schemas import Catalog
from lowtide.catalog.service import CatalogService, ServedCatalog
from lowtide.dependencies import INSTALL_ID_HEADER
from lowtide.entitlements.access import has_premium
from lowtide.errors import ApiError

router = APIRouter()

CACHE_IMMUTABLE = "max-age=31536000, immutable"


class MediaResponse(FileResponse):
    # Each chunk is one round trip to a worker thread. The default is 64 KiB.
    chunk_size = 256 * 1024


class RequestOnlyRoute(APIRoute):
    """Passes the request straight to the endpoint, which saves a third of a cheap request."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


async def get_catalog(request: Request) -> Response:
    """Needs no header and no database. Supports `If-None-Match`."""
    catalog = await require_catalog(request.app.state.catalog_service)
    headers = {"ETag": catalog.etag, "Cache-Control": "no-cache"}
    if has_matching_etag(request, catalog.etag):
        return Response(status_code=304, headers=headers)
    return Response(catalog.body, media_type="application/json", headers=headers)


router.add_api_route(
    "/catalog",
    get_catalog,
    response_model=Catalog,
    responses={304: {"description": "Not modified"}},
    route_class_override=RequestOnlyRoute,
)


@router.head("/media/{path:path}", include_in_schema=False)
@router.get(
    "/media/{path:path}",
    response_class=FileResponse,
    responses={206: {"description": "Partial content"}, 304: {"description": "Not modified"}},
)
async def get_media(path: str, request: Request) -> Response:
    """Serves a file of the catalog. Supports `Range` and `If-None-Match`.

    Premium audio and video need the `X-Install-Id` or the bearer token of an entitled caller.
    """
    service: CatalogService = request.app.state.catalog_service
    listed_file = (await require_catalog(service)).listed_files.get(path)
    if listed_file is None:
        raise ApiError(404, "not_found", "The catalog does not list this file.")
    if listed_file.requires_premium:
        await require_premium(request)
    try:
        file = await service.refresh_media_file(listed_file.file)
    except MediaFileError as error:
        raise ApiError(404, "not_found", "The file is missing or invalid.") from error

    audience = "private" if listed_file.requires_premium else "public"
    freshness = CACHE_IMMUTABLE if request.query_params.get("sha256") == file.sha256 else "no-cache"
    headers = {
        "ETag": f'"{file.sha256}"',
        "Cache-Control": f"{audience}, {freshness}",
        "Accept-Ranges": "bytes",
    }
    if has_matching_etag(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    if file.stat_result.st_size <= MediaResponse.chunk_size and "Range" not in request.headers:
        # FileResponse takes three round trips to a worker thread even for a thumbnail.
        content = await asyncio.to_thread(file.absolute_path.read_bytes)
        return Response(content, headers=headers, media_type=file.content_type)
    return MediaResponse(
        file.absolute_path,
        headers=headers,
        media_type=file.content_type,
        stat_result=file.stat_result,
    )


async def require_catalog(service: CatalogService) -> ServedCatalog:
    catalog = await service.get_catalog()
    if catalog is None:
        raise ApiError(503, "catalog_unavailable", "The catalog manifest cannot be read.")
    return catalog


async def require_premium(request: Request) -> None:
    install_id = parse_install_id(request.headers.get(INSTALL_ID_HEADER, ""))
    _, _, token = request.headers.get("Authorization", "").partition(" ")
    auth_session_id = decode_session_token(token, request.app.state.settings.secret_key)
    if install_id or auth_session_id:
        async with request.app.state.session_factory() as session:
            if await has_premium(session, install_id=install_id, auth_session_id=auth_session_id):
                return
    raise ApiError(403, "premium_required", "This file needs a premium entitlement.")


def parse_install_id(header: str) -> UUID | None:
    try:
        return UUID(header)
    except ValueError:
        return None


def has_matching_etag(request: Request, etag: str) -> bool:
    # A substring test also matches a list, and the W/ prefix that a compressing proxy adds.
    return etag in request.headers.get("If-None-Match", "")
