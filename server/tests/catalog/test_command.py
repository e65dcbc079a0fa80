import json

import pytest

from lowtide.catalog.__main__ import main
from lowtide.catalog.manifest import DEFAULT_MEDIA_DIRECTORY
from tests.media import MANIFEST_V1, edit_manifest, write_audio


@pytest.fixture
def check_catalog(media_directory, capsys):
    """Returns a function that runs `check` and returns the faults that it prints."""

    def check_catalog(directory=media_directory):
        exit_code = main(["check", str(directory)])
        faults = capsys.readouterr().err.splitlines()[:-1]
        assert exit_code == (1 if faults else 0)
        return faults

    return check_catalog


def test_shipped_catalog_is_valid(check_catalog):
    assert check_catalog(DEFAULT_MEDIA_DIRECTORY) == []


def test_version_1_manifest_is_valid(check_catalog):
    assert check_catalog() == []


async def test_export_prints_the_response_body(client, media_directory, capsys):
    expected = (await client.get("/catalog")).json()

    main(["export", str(media_directory)])

    assert json.loads(capsys.readouterr().out) == expected


def test_export_prints_nothing_for_a_faulty_catalog(media_directory, capsys):
    (media_directory / "audio/rain.ogg").unlink()

    exit_code = main(["export", str(media_directory)])

    assert (exit_code, capsys.readouterr().out) == (1, "")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_reads_a_manifest_saved_by_notepad(media_directory, capsys, encoding):
    text = MANIFEST_V1.read_text(encoding="utf-8")
    (media_directory / "catalog.json").write_text(text, encoding=encoding, newline="\r\n")

    main(["export", str(media_directory)])

    description = json.loads(capsys.readouterr().out)["sounds"][0]["description"]
    assert description == "Steady rain outside a café."


def test_ansi_manifest_is_refused_with_the_fix(check_catalog, media_directory):
    text = MANIFEST_V1.read_text(encoding="utf-8")
    (media_directory / "catalog.json").write_text(text, encoding="cp1252")

    [fault] = check_catalog()

    assert fault.endswith("save the file as UTF-8")


def test_syntax_error_names_its_line(check_catalog, media_directory):
    (media_directory / "catalog.json").write_text('{\n  "version": 1\n  "sounds": []\n}')

    [fault] = check_catalog()

    assert fault.startswith("catalog.json, line 3, column 3: syntax error")


def test_missing_manifest_is_a_fault(check_catalog, tmp_path):
    [fault] = check_catalog(tmp_path / "elsewhere")

    assert fault.startswith("catalog.json: cannot be read")


def test_unknown_version_is_a_fault(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["version"] = 2

    assert check_catalog() == ["catalog.json.version: Input should be 1 (found 2)"]


@pytest.mark.parametrize(
    ("field", "value", "expected_text"),
    [
        ("category", "weather", "'whitenoise' or 'asmr' (found 'weather')"),
        ("name", "  ", "at least 1 character"),
        ("premium", "sometimes", "valid boolean"),
        ("withdrawen", True, "unknown field"),
        ("audio", "audio/missing.ogg", "'audio/missing.ogg': the file is missing"),
        ("audio", "audio\\rain.ogg", "separate directories with /"),
        ("audio", "audio/rain.mp3", "must end in .ogg or .flac"),
        ("audio", "audio/rain\0.ogg", "without control characters"),
        ("description", "Two\nlines", "must be one line"),
        ("description", "\ud800", "valid string"),
        ("image", "../outside.webp", "outside the media directory"),
        ("image", "/outside.webp", "outside the media directory"),
        ("image", "./images/rain.webp", "must be relative"),
        ("thumbnail", "audio/cave.ogg", "must end in .webp"),
    ],
)
def test_sound_fault_names_item_and_field(
    check_catalog, media_directory, field, value, expected_text
):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0][field] = value

    [fault] = check_catalog()

    assert fault.startswith(f"sounds[rain].{field}: ")
    assert expected_text in fault


def test_category_may_be_written_as_its_label(media_directory, capsys):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["category"] = " White noise"

    main(["export", str(media_directory)])

    assert json.loads(capsys.readouterr().out)["sounds"][0]["category"] == "whitenoise"


def test_duplicate_id_is_a_fault(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"].append(manifest["sounds"][0])

    assert check_catalog() == ["sounds[rain].id: duplicate id"]


def test_item_without_id_is_named_by_its_index(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        del manifest["scenes"][1]["id"]

    assert check_catalog() == ["scenes[1].id: Field required"]


@pytest.mark.parametrize(
    ("sound_ids", "expected_message"),
    [
        (["snow"], "unknown sound 'snow'"),
        (["rain", "rain"], "sound 'rain' is listed twice"),
        (["cave"], "a free scene cannot play the premium sound 'cave'"),
    ],
)
def test_scene_sound_fault(check_catalog, media_directory, sound_ids, expected_message):
    with edit_manifest(media_directory) as manifest:
        manifest["scenes"][0]["soundIds"] = sound_ids

    assert check_catalog() == [f"scenes[window].soundIds: {expected_message}"]


def test_starter_mix_with_an_unknown_sound_is_a_fault(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["starterMixes"][0]["items"][0]["soundId"] = "snow"

    assert check_catalog() == ["starterMixes[study].items: unknown sound 'snow'"]


def test_withdrawn_sound_needs_no_files(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["withdrawn"] = True
    (media_directory / "audio/rain.ogg").unlink()

    assert check_catalog() == []


@pytest.mark.parametrize(
    ("audio_options", "expected_text"),
    [
        ({"sample_rate": 44_100}, "the sample rate must be 48000 Hz, not 44100 Hz"),
        ({"duration_sec": 1}, "the length must be 5 to 75 s, not 1.00 s"),
        ({"duration_sec": 76}, "the length must be 5 to 75 s, not 76.00 s"),
        ({"channel_count": 6}, "must be mono or stereo"),
        ({"format": "WAV"}, "the codec must be Vorbis or FLAC, not WAV"),
        ({"format": "OGG", "subtype": "OPUS"}, "the codec must be Vorbis or FLAC, not OGG OPUS"),
    ],
)
def test_audio_that_cannot_loop_is_a_fault(
    check_catalog, media_directory, audio_options, expected_text
):
    write_audio(media_directory / "audio/fan.flac", **audio_options)

    [fault] = check_catalog()

    assert fault.startswith("sounds[fan].audio: 'audio/fan.flac': ")
    assert expected_text in fault


@pytest.mark.parametrize(
    ("content", "expected_text"), [("", "the file is empty"), ("text", "not Ogg Vorbis or FLAC")]
)
def test_unreadable_audio_is_a_fault(check_catalog, media_directory, content, expected_text):
    (media_directory / "audio/rain.ogg").write_text(content)

    [fault] = check_catalog()

    assert expected_text in fault


def test_one_run_reports_every_fault(check_catalog, media_directory):
    with edit_manifest(media_directory) as manifest:
        manifest["sounds"][0]["category"] = "weather"
        manifest["sounds"][1]["image"] = "images/missing.webp"
        manifest["scenes"][1]["soundIds"] = ["snow"]

    locations = [fault.partition(":")[0] for fault in check_catalog()]

    assert locations == ["sounds[rain].category", "sounds[fan].image", "scenes[grotto].soundIds"]
