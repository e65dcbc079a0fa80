"""The format of catalog.json, and its parser."""

import json
import unicodedata
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
)

from lowtide.catalog.schemas import SoundCategory
from lowtide.schemas import ApiModel

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[2] / "media"
MANIFEST_NAME = "catalog.json"
MAX_MIX_SOUNDS = 3


def reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("must be one line without control characters")
    return text


def normalize_category(value: object) -> object:
    """Accept a category as the app labels it, such as "White noise"."""
    return "".join(value.lower().split()) if isinstance(value, str) else value


ONE_LINE = AfterValidator(reject_control_characters)

ItemId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9-]*$", max_length=64)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=40), ONE_LINE]
Description = Annotated[str, StringConstraints(min_length=1, max_length=200), ONE_LINE]
MediaPath = Annotated[str, StringConstraints(min_length=1, max_length=200), ONE_LINE]


@dataclass(frozen=True)
class Fault:
    """A defect of the manifest or of a file that it lists."""

    location: str
    message: str

    def __str__(self) -> str:
        return f"{self.location}: {self.message}"


class ManifestError(Exception):
    """The manifest is unusable as a whole."""

    def __init__(self, faults: list[Fault]) -> None:
        super().__init__(faults)
        self.faults = faults


class ManifestModel(ApiModel):
    # A misspelt "withdrawn" must be a fault, not a sound that stays published.
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class ManifestItem(ManifestModel):
    id: ItemId
    name: Name
    withdrawn: bool = False


class ManifestSound(ManifestItem):
    description: Description
    category: Annotated[SoundCategory, BeforeValidator(normalize_category)]
    audio: MediaPath
    image: MediaPath
    thumbnail: MediaPath
    premium: bool


class ManifestScene(ManifestItem):
    video: MediaPath | None = None
    image: MediaPath
    sound_ids: list[str] = Field(min_length=1, max_length=MAX_MIX_SOUNDS)
    premium: bool


class ManifestMixItem(ManifestModel):
    sound_id: str
    volume: int = Field(ge=0, le=100)


class ManifestStarterMix(ManifestItem):
    items: list[ManifestMixItem] = Field(min_length=1, max_length=MAX_MIX_SOUNDS)


class ManifestSections(ManifestModel):
    """The top level. Items are validated one by one, so that one run reports all their faults."""

    version: Literal[1]
    sounds: list[dict[str, Any]]
    scenes: list[dict[str, Any]] = Field(default_factory=list)
    starter_mixes: list[dict[str, Any]] = Field(default_factory=list)


@dataclass(frozen=True)
class Manifest:
    """The well-formed items of a manifest, and the faults of the others."""

    sounds: list[ManifestSound]
    scenes: list[ManifestScene]
    starter_mixes: list[ManifestStarterMix]
    declared_sound_ids: set[str]
    faults: list[Fault]


Item = TypeVar("Item", bound=ManifestItem)


def read_manifest(media_directory: Path) -> Manifest:
    sections = read_sections(media_directory / MANIFEST_NAME)
    faults: list[Fault] = []
    return Manifest(
        sounds=parse_items(ManifestSound, "sounds", sections.sounds, faults),
        scenes=parse_items(ManifestScene, "scenes", sections.scenes, faults),
        starter_mixes=parse_items(
            ManifestStarterMix, "starterMixes", sections.starter_mixes, faults
        ),
        declared_sound_ids={str(sound.get("id")).strip() for sound in sections.sounds},
        faults=faults,
    )


def read_sections(path: Path) -> ManifestSections:
    try:
        # Given bytes, json.loads accepts UTF-8 and UTF-16, with or without a byte order mark.
        return ManifestSections.model_validate(json.loads(path.read_bytes()))
    except ValidationError as error:
        faults = describe_validation_error(MANIFEST_NAME, error)
    except json.JSONDecodeError as error:
        location = f"{MANIFEST_NAME}, line {error.lineno}, column {error.colno}"
        faults = [Fault(location, f"syntax error: {error.msg}")]
    except UnicodeDecodeError as error:
        faults = [Fault(MANIFEST_NAME, f"byte {error.start} is not UTF-8; save the file as UTF-8")]
    except (OSError, ValueError, RecursionError) as error:
        faults = [Fault(MANIFEST_NAME, f"cannot be read: {error}")]
    raise ManifestError(faults)


def parse_items(
    item_class: type[Item], section: str, entries: list[dict[str, Any]], faults: list[Fault]
) -> list[Item]:
    """Return the valid `entries` with distinct ids, and append the others' faults to `faults`."""
    items: dict[str, Item] = {}
    id_counts: Counter[str] = Counter()
    for index, entry in enumerate(entries):
        label = str(entry.get("id") or index).strip()
        id_counts[label] += 1
        if id_counts[label] > 1:
            faults.append(Fault(f"{section}[{label}].id", "duplicate id"))
        try:
            items.setdefault(label, item_class.model_validate(entry))
        except ValidationError as error:
            faults.extend(describe_validation_error(f"{section}[{label}]", error))
    return list(items.values())


def describe_validation_error(location: str, error: ValidationError) -> list[Fault]:
    faults = []
    for detail in error.errors():
        message = detail["msg"].removeprefix("Value error, ")
        if detail["type"] == "extra_forbidden":
            message = "unknown field"
        elif isinstance(detail["input"], str | int | float):
            message += f" (found {detail['input']!r:.80})"
        faults.append(Fault(".".join([location, *map(str, detail["loc"])]), message))
    return faults
