import hashlib
import random

import pytest

from tests.accounts import build_bearer_header, sign_in
from tests.media import edit_manifest, write_audio
from tests.responses import get_error

PREMIUM_PATHS = ["/media/audio/cave.ogg", "/media/video/grotto.mp4"]


async def fetch_audio_url(client, index=0):
    return (await client.get("/catalog")).json()["sounds"][index]["audioUrl"]


async def test_serves_a_free_file_without_headers(client, media_directory):
    del client.headers["X-Install-Id"]

    response = await client.get("/media/audio/rain.ogg")

    assert response.content == (media_directory / "audio/rain.ogg").read_bytes()
    assert response.headers["Content-Type"] == "audio/ogg"


async def test_serves_a_file_of_several_chunks(client, media_directory):
    content = random.Random(1).randbytes(1_000_000)
    (media_directory / "images/rain.webp").write_bytes(content)

    assert (await client.get("/media/images/rain.webp")).content == content


async def test_serves_a_range(client, media_directory):
    response = await client.get("/media/audio/rain.ogg", headers={"Range": "bytes=10-19"})

    assert response.status_code == 206
    assert response.content == (media_directory / "audio/rain.ogg").read_bytes()[10:20]


async def test_range_beyond_the_end_gets_416(client):
    response = await client.get("/media/audio/rain.ogg", headers={"Range": "bytes=99999999-"})

    assert response.status_code == 416


async def test_resuming_a_replaced_file_gets_all_of_it(client, media_directory):
    etag = (await client.get("/media/audio/rain.ogg")).headers["ETag"]
    write_audio(media_directory / "audio/rain.ogg", duration_sec=6)

    headers = {"Range": "bytes=10-", "If-Range": etag}
    response = await client.get("/media/audio/rain.ogg", headers=headers)

    assert response.content == (media_directory / "audio/rain.ogg").read_bytes()


async def test_head_reports_the_size(client, media_directory):
    response = await client.head("/media/audio/rain.ogg")

    expected_size = (media_directory / "audio/rain.ogg").stat().st_size
    assert int(response.headers["Content-Length"]) == expected_size


async def test_current_etag_gets_304(client):
    etag = (await client.get("/media/audio/rain.ogg")).headers["ETag"]

    response = await client.get("/media/audio/rain.ogg", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_current_digest_is_cached_as_immutable(client):
    response = await client.get(await fetch_audio_url(client))

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_outdated_digest_is_not_cached(client, media_directory):
    outdated_url = await fetch_audio_url(client)
    write_audio(media_directory / "audio/rain.ogg", duration_sec=6)

    response = await client.get(outdated_url)

    assert response.headers["Cache-Control"] == "public, no-cache"


async def test_request_for_a_replaced_file_updates_the_catalog(client, media_directory):
    write_audio(media_directory / "audio/rain.ogg", duration_sec=6)

    response = await client.get("/media/audio/rain.ogg")

    assert (await fetch_audio_url(client)).endswith(hashlib.sha256(response.content).hexdigest())


async def test_serves_a_file_name_with_spaces_and_accents(client, media_directory):
    write_audio(media_directory / "audio/Café rain #2.ogg")
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["audio"] = "audio/Café rain #2.ogg"

    response = await client.get(await fetch_audio_url(client))

    assert response.content == (media_directory / "audio/Café rain #2.ogg").read_bytes()


@pytest.mark.parametrize(
    "path",
    [
        "catalog.json",
        "images/unlisted.webp",
        "audio",
        "%2e%2e/outside.webp",
        "images/%2e%2e/audio/cave.ogg",
        "audio//cave.ogg",
        "audio/rain.ogg%00",
    ],
)
async def test_unlisted_path_gets_404(client, media_directory, path):
    (media_directory / "images/unlisted.webp").write_text("unlisted")
    (media_directory.parent / "outside.webp").write_text("outside")

    assert get_error(await client.get(f"/media/{path}")) == (404, "not_found")


async def test_file_replaced_by_a_link_to_outside_gets_404(client, media_directory):
    outside_file = media_directory.parent / "outside.webp"
    outside_file.write_text("outside")
    (media_directory / "images/rain.webp").unlink()
    (media_directory / "images/rain.webp").symlink_to(outside_file)

    assert get_error(await client.get("/media/images/rain.webp")) == (404, "not_found")


async def test_deleted_file_gets_404(client, media_directory):
    (media_directory / "audio/rain.ogg").unlink()

    assert get_error(await client.get("/media/audio/rain.ogg")) == (404, "not_found")


async def test_withdrawn_sound_gets_404(client, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["withdrawn"] = True

    assert get_error(await client.get("/media/audio/rain.ogg")) == (404, "not_found")


@pytest.mark.parametrize("path", PREMIUM_PATHS)
async def test_free_install_is_refused_a_premium_file(client, premium_client, path):
    assert get_error(await client.get(path)) == (403, "premium_required")


@pytest.mark.parametrize("path", PREMIUM_PATHS)
async def test_premium_install_gets_a_premium_file(premium_client, path):
    assert (await premium_client.get(path)).status_code == 200


@pytest.mark.parametrize(
    "headers", [{}, {"X-Install-Id": "nonsense"}, {"Authorization": "Bearer nonsense"}]
)
async def test_unidentified_caller_is_refused_a_premium_file(client, headers):
    del client.headers["X-Install-Id"]

    response = await client.get("/media/audio/cave.ogg", headers=headers)

    assert get_error(response) == (403, "premium_required")


async def test_bearer_token_alone_gets_a_premium_file(client, premium_client, gateways):
    token = (await sign_in(premium_client, gateways))["token"]
    del client.headers["X-Install-Id"]

    response = await client.get("/media/audio/cave.ogg", headers=build_bearer_header(token))

    assert response.status_code == 200


async def test_premium_file_is_cached_privately(premium_client):
    response = await premium_client.get(await fetch_audio_url(premium_client, index=2))

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_image_of_a_premium_sound_is_public(client):
    assert (await client.get("/media/images/cave.webp")).status_code == 200


async def test_file_shared_with_a_free_sound_is_free(client, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][2]["audio"] = "audio/rain.ogg"

    assert (await client.get("/media/audio/rain.ogg")).status_code == 200
