"""`python -m lowtide.openapi` prints the OpenAPI document. It needs no settings."""

import json

from lowtide.app import create_api


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
