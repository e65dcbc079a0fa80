"""No input makes an endpoint fail. The OpenAPI document supplies endpoints and their inputs."""

import pytest
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from lowtide.body_limit import MAX_BODY_BYTES
from tests.openapi_requests import (
    REMOVED,
    build_valid_inputs,
    list_input_pointers,
    list_operations,
    replace_input,
    send_request,
)

OPERATIONS = list_operations()
OPERATIONS_WITH_BODY = [
    operation for operation in OPERATIONS if "requestBody" in operation.definition
]

BOUNDARY_VALUES = [
    *(REMOVED, None, True, [], {}, [None], {"\ud800": "\0"}),
    *(-1, 10**30, 1e308, float("nan"), float("inf")),
    *("", " ", "\0", "a\0b", "\ud800", "🌧️", "a\r\nb", "'; --", "%s {0}", "a" * 100_000),
    *(
        "..",
        "../..",
        "/",
        "Europe",
        "24:00",
        "0000-00-00",
        "2027-02-30",
        "0001-01-01",
        "9999-12-31",
    ),
]
MALFORMED_BODIES = [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 100_000]

ANY_TEXT = st.text(st.characters(exclude_categories=[]))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda children: st.lists(children) | st.dictionaries(ANY_TEXT, children),
    max_leaves=5,
)


@pytest.fixture
def client(create_client, settings):
    """A client without default headers, which no rate limit stops before the handler."""
    for name in type(settings).model_fields:
        if "_per_" in name:
            setattr(settings, name, 1_000_000)
    settings.auth_resend_interval_sec = 0
    client = create_client()
    del client.headers["X-Install-Id"]
    return client


@pytest.fixture(autouse=True)
def remove_chat_delay(monkeypatch):
    monkeypatch.setattr("dev.chat.WORD_DELAY_SEC", 0)


def assert_handled(response):
    assert response.status_code < 500
    if response.is_client_error:
        assert set(response.json()) == {"code", "message"}


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_unmutated_request_passes_validation(client, operation):
    """Otherwise every mutation below would be refused for the wrong reason."""
    response = await send_request(client, operation, build_valid_inputs(operation))

    assert response.status_code != 422, response.text


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_boundary_value_in_any_input(client, operation):
    for pointer in list_input_pointers(build_valid_inputs(operation)):
        for value in BOUNDARY_VALUES:
            inputs = replace_input(build_valid_inputs(operation), pointer, value)

            assert_handled(await send_request(client, operation, inputs))


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@seed(1)
@hypothesis_settings(
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
async def test_random_value_in_any_input(client, operation, data):
    inputs = build_valid_inputs(operation)
    pointer = data.draw(st.sampled_from(list_input_pointers(inputs)))
    inputs = replace_input(inputs, pointer, data.draw(ANY_TEXT | ANY_JSON))

    assert_handled(await send_request(client, operation, inputs))


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_malformed_body_is_an_invalid_request(client, operation):
    for body in MALFORMED_BODIES:
        inputs = replace_input(build_valid_inputs(operation), ("body",), body)

        assert (await send_request(client, operation, inputs)).json()["code"] == "invalid_request"


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_oversized_body_gets_413(client, operation):
    inputs = replace_input(build_valid_inputs(operation), ("body",), " " * MAX_BODY_BYTES)

    assert (await send_request(client, operation, inputs)).status_code == 413
