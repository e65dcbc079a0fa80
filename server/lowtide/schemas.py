"""Base types of request and response bodies."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """A JSON body with camelCase keys. OpenAPI marks every response field as required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_unstorable_characters(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("must not contain NUL or an unpaired surrogate")
    return text


# JSON can carry NUL and unpaired surrogates. PostgreSQL rejects the first, UTF-8 the second.
SafeText = Annotated[str, AfterValidator(reject_unstorable_characters)]
