"""The body of `GET /catalog`."""

from enum import StrEnum

from lowtide.schemas import ApiModel


class SoundCategory(StrEnum):
    NATURE = "nature"
    MEDITATION = "meditation"
    WHITENOISE = "whitenoise"
    ASMR = "asmr"


class Sound(ApiModel):
    id: str
    name: str
    description: str
    category: SoundCategory
    audio_url: str
    image_url: str
    thumbnail_url: str
    duration_sec: float
    premium: bool


class Scene(ApiModel):
    id: str
    name: str
    video_url: str | None
    image_url: str
    sound_ids: list[str]
    premium: bool


class MixItem(ApiModel):
    sound_id: str
    volume: int


class StarterMix(ApiModel):
    id: str
    name: str
    items: list[MixItem]


class Catalog(ApiModel):
    """Every URL is relative to the API and has the form `/media/PATH?sha256=DIGEST`."""

    sounds: list[Sound]
    scenes: list[Scene]
    starter_mixes: list[StarterMix]
