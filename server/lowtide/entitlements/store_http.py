"""HTTP handling that the two store adapters share."""

from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from lowtide.entitlements.store import StoreUnavailableError


class StoreModel(BaseModel):
    """A store's JSON object. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


Model = TypeVar("Model", bound=StoreModel)


async def send_store_request(
    http_client: httpx.AsyncClient, method: str, url: str, bearer_token: str
) -> httpx.Response:
    try:
        return await http_client.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            json={} if method == "POST" else None,
        )
    except httpx.HTTPError as error:
        # The error's text can hold the URL, and with it the purchase token.
        raise StoreUnavailableError(type(error).__name__) from None


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"HTTP status {response.status_code}")


def parse_store_response(model: type[Model], response: httpx.Response) -> Model:
    require_success(response)
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(f"the response is not a {model.__name__}") from None
