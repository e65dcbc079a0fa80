"""Builds valid and mutated requests for the operations in the OpenAPI document."""

import copy
import json
from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from lowtide.app import create_api

DOCUMENT = create_api().openapi()
REMOVED = object()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"


def list_operations():
    return [
        Operation(method.upper(), path, definition)
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    ]


def build_valid_value(schema):
    if "examples" in schema:
        return schema["examples"][0]
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return build_valid_value(DOCUMENT["components"]["schemas"][name])
    if "anyOf" in schema:
        return build_valid_value(schema["anyOf"][0])
    if "enum" in schema:
        return schema["enum"][0]
    match schema["type"], schema.get("format"):
        case "object", _:
            return {name: build_valid_value(field) for name, field in schema["properties"].items()}
        case "array", _:
            return [build_valid_value(schema["items"])]
        case "string", "uuid":
            return str(uuid4())
        case "string", "date":
            return "2027-01-10"
        case "string", _:
            return "text"
        case "boolean", _:
            return True
        case _:
            return schema.get("minimum", 1)


def build_valid_inputs(operation):
    """Return the inputs by location: "path", "query", "header" and, if there is one, "body"."""
    inputs = {"path": {}, "query": {}, "header": {"Authorization": "Bearer text"}}
    for parameter in operation.definition.get("parameters", []):
        inputs[parameter["in"]][parameter["name"]] = build_valid_value(parameter["schema"])
    if body := operation.definition.get("requestBody"):
        inputs["body"] = build_valid_value(body["content"]["application/json"]["schema"])
    return inputs


def list_input_pointers(inputs):
    """Return the key sequence of every parameter, of the body and of every value in the body."""

    def walk(value, pointer):
        yield pointer
        if isinstance(value, dict | list):
            for key in value if isinstance(value, dict) else range(len(value)):
                yield from walk(value[key], (*pointer, key))

    return [pointer for pointer in walk(inputs, ()) if len(pointer) > 1 or pointer == ("body",)]


def replace_input(inputs, pointer, value):
    """Return a copy of `inputs` with `value` at `pointer`. REMOVED deletes the input."""
    inputs = container = copy.deepcopy(inputs)
    for key in pointer[:-1]:
        container = container[key]
    if value is REMOVED:
        del container[pointer[-1]]
    else:
        container[pointer[-1]] = value
    return inputs


def encode_parameter(value):
    # httpx refuses a URL above 64 KiB.
    return str(value)[:5000].encode(errors="surrogatepass")


async def send_request(client, operation, inputs):
    path = operation.path.partition("{")[0] + "".join(
        quote(encode_parameter(value), safe="") for value in inputs["path"].values()
    )
    query = "&".join(
        f"{name}={quote(encode_parameter(value))}" for name, value in inputs["query"].items()
    )
    headers = {name: encode_parameter(value) for name, value in inputs["header"].items()}
    body = inputs.get("body", b"")
    return await client.request(
        operation.method,
        f"{path}?{query}",
        headers=headers | {"Content-Type": "application/json"},
        # Unlike httpx's encoder, json.dumps writes NaN and unpaired surrogates.
        content=body if isinstance(body, bytes) else json.dumps(body),
    )
