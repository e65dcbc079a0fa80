"""The one error body of the API, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from lowtide.database import DATABASE_ERRORS
from lowtide.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 300
CODE_BY_HTTP_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


class ErrorBody(ApiModel):
    """`code` is stable and meant for programs; `message` is for developers."""

    code: str
    message: str


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request is refused"},
    "5XX": {"model": ErrorBody, "description": "The server or an upstream is unavailable"},
}


class ApiError(Exception):
    """Ends the request with `status_code` and an `ErrorBody`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers

    def build_response(self) -> JSONResponse:
        # A message can quote a client's key or value, which may be long or not encodable.
        message = self.message[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()
        body = ErrorBody(code=self.code, message=message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return error.build_response()


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_HTTP_STATUS.get(error.status_code, "invalid_request")
    return ApiError(error.status_code, code, error.detail, error.headers).build_response()


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return ApiError(422, "invalid_request", f"{location}: {first_error['msg']}").build_response()


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("The database is unavailable: %s", error)
    return ApiError(503, "service_unavailable", "The database is unavailable.").build_response()


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return ApiError(500, "internal_error", "The server failed unexpectedly.").build_response()


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_class in DATABASE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
