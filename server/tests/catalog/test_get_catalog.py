import hashlib
import logging

import pytest

from lowtide.catalog import service
from tests.media import edit_manifest, write_audio
from tests.responses import get_error


@pytest.fixture
def without_rescan_delay(monkeypatch):
    monkeypatch.setattr(service, "RESCAN_INTERVAL_SEC", 0)


async def fetch_catalog(client):
    return (await client.get("/catalog")).raise_for_status().json()


def list_ids(items):
    return [item["id"] for item in items]


def build_url(media_directory, path):
    digest = hashlib.sha256((media_directory / path).read_bytes()).hexdigest()
    return f"/media/{path}?sha256={digest}"


async def test_describes_a_sound(client, media_directory):
    catalog = await fetch_catalog(client)

    assert catalog["sounds"][0] == {
        "id": "rain",
        "name": "Rain",
        "description": "Steady rain outside a café.",
        "category": "nature",
        "audioUrl": build_url(media_directory, "audio/rain.ogg"),
        "imageUrl": build_url(media_directory, "images/rain.webp"),
        "thumbnailUrl": build_url(media_directory, "thumbnails/rain.webp"),
        "durationSec": 5,
        "premium": False,
    }


async def test_describes_a_scene(client, media_directory):
    catalog = await fetch_catalog(client)

    assert catalog["scenes"][1] == {
        "id": "grotto",
        "name": "Grotto",
        "videoUrl": build_url(media_directory, "video/grotto.mp4"),
        "imageUrl": build_url(media_directory, "images/cave.webp"),
        "soundIds": ["cave", "rain"],
        "premium": True,
    }


async def test_scene_without_video_has_a_null_url(client):
    assert (await fetch_catalog(client))["scenes"][0]["videoUrl"] is None


async def test_describes_a_starter_mix(client):
    items = [{"soundId": "rain", "volume": 70}, {"soundId": "fan", "volume": 40}]

    catalog = await fetch_catalog(client)

    assert catalog["starterMixes"] == [{"id": "study", "name": "Study", "items": items}]


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
async def test_current_etag_gets_304(client, template):
    etag = (await client.get("/catalog")).headers["ETag"]

    response = await client.get("/catalog", headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content) == (304, b"")


async def test_manifest_edit_shows_in_the_next_response(client, media_directory):
    etag = (await client.get("/catalog")).headers["ETag"]
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["name"] = "Drizzle"

    response = await client.get("/catalog", headers={"If-None-Match": etag})

    assert response.json()["sounds"][0]["name"] == "Drizzle"


async def test_replaced_file_gets_a_new_url(without_rescan_delay, client, media_directory):
    write_audio(media_directory / "audio/rain.ogg", duration_sec=6)

    sound = (await fetch_catalog(client))["sounds"][0]

    assert sound["audioUrl"] == build_url(media_directory, "audio/rain.ogg")
    assert sound["durationSec"] == 6


async def test_withdrawn_sound_leaves_sounds_scenes_and_starter_mixes(client, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["withdrawn"] = True

    catalog = await fetch_catalog(client)

    assert list_ids(catalog["sounds"]) == ["fan", "cave"]
    assert [(scene["id"], scene["soundIds"]) for scene in catalog["scenes"]] == [
        ("grotto", ["cave"])
    ]
    assert catalog["starterMixes"][0]["items"] == [{"soundId": "fan", "volume": 40}]


async def test_syntax_error_keeps_the_last_good_catalog(client, media_directory):
    expected = await fetch_catalog(client)

    (media_directory / "catalog.json").write_text('{"version": 1,')

    assert await fetch_catalog(client) == expected


async def test_faulty_item_keeps_the_last_good_catalog(client, media_directory):
    expected = await fetch_catalog(client)

    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["audio"] = "audio/missing.ogg"

    assert await fetch_catalog(client) == expected


async def test_fault_is_logged_once(without_rescan_delay, client, media_directory, caplog):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["category"] = "weather"

    await fetch_catalog(client)
    await fetch_catalog(client)

    [message] = [record.message for record in caplog.records if record.levelno == logging.ERROR]
    assert "sounds[rain].category" in message


async def test_sound_appears_when_its_file_arrives(without_rescan_delay, client, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"].append(manifest["sounds"][0] | {"id": "hail", "audio": "audio/hail.ogg"})
    await fetch_catalog(client)

    write_audio(media_directory / "audio/hail.ogg")

    assert "hail" in list_ids((await fetch_catalog(client))["sounds"])


@pytest.fixture
def missing_audio_file(media_directory):
    (media_directory / "audio/fan.flac").unlink()


async def test_startup_with_a_faulty_item_serves_the_others(missing_audio_file, client):
    assert list_ids((await fetch_catalog(client))["sounds"]) == ["rain", "cave"]


@pytest.fixture
def missing_manifest(media_directory):
    (media_directory / "catalog.json").unlink()


async def test_startup_without_a_manifest_answers_503(missing_manifest, client):
    assert get_error(await client.get("/catalog")) == (503, "catalog_unavailable")
