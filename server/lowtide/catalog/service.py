"""Keeps the served catalog in step with the media directory."""

import asyncio
import hashlib
import logging
import time
from dataclasses import dataclass
from pathlib import Path

from lowtide.catalog.builder import CatalogBuild, ListedFile, build_catalog
from lowtide.catalog.manifest import MANIFEST_NAME, Fault, ManifestError, read_manifest
from lowtide.catalog.media_files import (
    FileSignature,
    MediaFile,
    MediaFileIndex,
    read_file_signature,
)

logger = logging.getLogger(__name__)

# An edit of the manifest shows in the next response. Checking every listed file costs too much
# for that, so a replaced file shows within this interval.
RESCAN_INTERVAL_SEC = 1.0


@dataclass(frozen=True)
class ServedCatalog:
    body: bytes
    etag: str
    listed_files: dict[str, ListedFile]
    is_complete: bool


class CatalogService:
    def __init__(self, media_directory: Path) -> None:
        self._file_index = MediaFileIndex(media_directory)
        self._manifest_path = media_directory / MANIFEST_NAME
        self._manifest_signature: FileSignature | None = None
        self._next_scan_time = float("-inf")
        self._scan_lock = asyncio.Lock()
        self._catalog: ServedCatalog | None = None
        self._faults: list[Fault] = []

    async def get_catalog(self) -> ServedCatalog | None:
        """Return the last catalog without faults.

        A process that has never seen one serves the valid items of the faulty manifest, or None
        if the manifest cannot be parsed.
        """
        if self._is_scan_due():
            async with self._scan_lock:
                if self._is_scan_due():
                    await asyncio.to_thread(self._scan_directory)
        return self._catalog

    async def refresh_media_file(self, file: MediaFile) -> MediaFile:
        """Return `file` as it is on disk now, or raise MediaFileError."""
        if not file.is_unchanged():
            file = await asyncio.to_thread(
                self._file_index.inspect_file, file.relative_path, file.kind
            )
            self._next_scan_time = float("-inf")
        return file

    def _is_scan_due(self) -> bool:
        return (
            time.monotonic() >= self._next_scan_time
            or read_file_signature(self._manifest_path) != self._manifest_signature
        )

    def _scan_directory(self) -> None:
        manifest_signature = read_file_signature(self._manifest_path)
        if manifest_signature != self._manifest_signature or not self._are_listed_files_unchanged():
            self._rebuild_catalog()
        self._manifest_signature = manifest_signature
        self._next_scan_time = time.monotonic() + RESCAN_INTERVAL_SEC

    def _are_listed_files_unchanged(self) -> bool:
        # After a fault, the file that matters may be one that the served catalog does not list.
        if self._catalog is None or self._faults:
            return False
        return all(listed.file.is_unchanged() for listed in self._catalog.listed_files.values())

    def _rebuild_catalog(self) -> None:
        try:
            build = build_catalog(read_manifest(self._file_index.media_directory), self._file_index)
        except ManifestError as error:
            self._record_faults(error.faults)
        else:
            self._record_faults(build.faults)
            if not (build.faults and self._catalog and self._catalog.is_complete):
                self._catalog = serialize_catalog(build)

    def _record_faults(self, faults: list[Fault]) -> None:
        if faults == self._faults:
            return
        self._faults = faults
        if faults:
            logger.error("The catalog has faults:\n%s", "\n".join(f"  {fault}" for fault in faults))
        else:
            logger.info("The catalog has no faults any more.")


def serialize_catalog(build: CatalogBuild) -> ServedCatalog:
    body = build.catalog.model_dump_json().encode()
    etag = f'"{hashlib.sha256(body).hexdigest()}"'
    return ServedCatalog(body, etag, build.listed_files, is_complete=not build.faults)
