"""Turns a manifest and its files into the published catalog."""

from dataclasses import dataclass

from lowtide.catalog.manifest import (
    Fault,
    Manifest,
    ManifestScene,
    ManifestSound,
    ManifestStarterMix,
)
from lowtide.catalog.media_files import MediaFile, MediaFileError, MediaFileIndex, MediaKind
from lowtide.catalog.schemas import Catalog, MixItem, Scene, Sound, StarterMix


@dataclass(frozen=True)
class ListedFile:
    file: MediaFile
    requires_premium: bool


@dataclass(frozen=True)
class CatalogBuild:
    """The catalog without its withdrawn and faulty items, and the files that it lists by path."""

    catalog: Catalog
    listed_files: dict[str, ListedFile]
    faults: list[Fault]


def build_catalog(manifest: Manifest, file_index: MediaFileIndex) -> CatalogBuild:
    return CatalogBuilder(manifest, file_index).build()


class CatalogBuilder:
    """Accumulates the faults and the listed files of one build."""

    def __init__(self, manifest: Manifest, file_index: MediaFileIndex) -> None:
        self._manifest = manifest
        self._file_index = file_index
        self._faults = list(manifest.faults)
        self._listed_files: dict[str, ListedFile] = {}
        self._sounds: dict[str, Sound] = {}

    def build(self) -> CatalogBuild:
        manifest = self._manifest
        sounds = [self._build_sound(item) for item in manifest.sounds if not item.withdrawn]
        self._sounds = {sound.id: sound for sound in sounds if sound}
        scenes = [self._build_scene(item) for item in manifest.scenes if not item.withdrawn]
        mixes = [self._build_mix(item) for item in manifest.starter_mixes if not item.withdrawn]
        catalog = Catalog(
            sounds=list(self._sounds.values()),
            scenes=[scene for scene in scenes if scene],
            starter_mixes=[mix for mix in mixes if mix],
        )
        return CatalogBuild(catalog, self._listed_files, self._faults)

    def _build_sound(self, item: ManifestSound) -> Sound | None:
        location = f"sounds[{item.id}]"
        audio = self._inspect_file(f"{location}.audio", item.audio, MediaKind.AUDIO)
        image = self._inspect_file(f"{location}.image", item.image, MediaKind.IMAGE)
        thumbnail = self._inspect_file(f"{location}.thumbnail", item.thumbnail, MediaKind.IMAGE)
        if not (audio and image and thumbnail):
            return None
        return Sound(
            id=item.id,
            name=item.name,
            description=item.description,
            category=item.category,
            audio_url=self._list_file(audio, requires_premium=item.premium),
            image_url=self._list_file(image),
            thumbnail_url=self._list_file(thumbnail),
            duration_sec=audio.duration_sec,
            premium=item.premium,
        )

    def _build_scene(self, item: ManifestScene) -> Scene | None:
        location = f"scenes[{item.id}]"
        image = self._inspect_file(f"{location}.image", item.image, MediaKind.IMAGE)
        video = None
        if item.video:
            video = self._inspect_file(f"{location}.video", item.video, MediaKind.VIDEO)
        sound_ids = self._select_published_sounds(f"{location}.soundIds", item.sound_ids)
        for sound_id in sound_ids:
            if self._sounds[sound_id].premium and not item.premium:
                message = f"a free scene cannot play the premium sound {sound_id!r}"
                self._faults.append(Fault(f"{location}.soundIds", message))
        if not (image and sound_ids):
            return None
        return Scene(
            id=item.id,
            name=item.name,
            video_url=self._list_file(video, requires_premium=item.premium) if video else None,
            image_url=self._list_file(image),
            sound_ids=sound_ids,
            premium=item.premium,
        )

    def _build_mix(self, item: ManifestStarterMix) -> StarterMix | None:
        volumes = {slot.sound_id: slot.volume for slot in item.items}
        sound_ids = self._select_published_sounds(
            f"starterMixes[{item.id}].items", [slot.sound_id for slot in item.items]
        )
        items = [MixItem(sound_id=sound_id, volume=volumes[sound_id]) for sound_id in sound_ids]
        return StarterMix(id=item.id, name=item.name, items=items) if items else None

    def _select_published_sounds(self, location: str, sound_ids: list[str]) -> list[str]:
        """Return the published `sound_ids`. A withdrawn id is no fault; an unknown one is."""
        distinct_ids = list(dict.fromkeys(sound_ids))
        for sound_id in distinct_ids:
            if sound_id not in self._manifest.declared_sound_ids:
                self._faults.append(Fault(location, f"unknown sound {sound_id!r}"))
            elif sound_ids.count(sound_id) > 1:
                self._faults.append(Fault(location, f"sound {sound_id!r} is listed twice"))
        return [sound_id for sound_id in distinct_ids if sound_id in self._sounds]

    def _inspect_file(self, location: str, path: str, kind: MediaKind) -> MediaFile | None:
        try:
            return self._file_index.inspect_file(path, kind)
        except MediaFileError as error:
            self._faults.append(Fault(location, str(error)))
            return None

    def _list_file(self, file: MediaFile, *, requires_premium: bool = False) -> str:
        """Allow `file` to be served and return its URL. A file that any free item lists is free."""
        earlier = self._listed_files.get(file.relative_path)
        if earlier is None or earlier.requires_premium:
            self._listed_files[file.relative_path] = ListedFile(file, requires_premium)
        return file.url
