"""Builds the real store adapters from the settings."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from cryptography import x509

from lowtide.entitlements.app_store import AppStore, AppStoreCredentials
from lowtide.entitlements.google_play import OAUTH_SCOPE, GooglePlay
from lowtide.entitlements.schemas import StorePlatform
from lowtide.entitlements.settings import EntitlementSettings
from lowtide.entitlements.store import Store, Stores
from lowtide.google_oauth import GoogleTokenProvider, load_service_account


@asynccontextmanager
async def open_stores(settings: EntitlementSettings) -> AsyncIterator[Stores]:
    """Yield the stores that have credentials in `settings`."""
    async with httpx.AsyncClient() as http_client:
        stores: dict[StorePlatform, Store] = {}
        if credentials := load_app_store_credentials(settings):
            stores[StorePlatform.IOS] = AppStore(
                http_client=http_client, credentials=credentials, settings=settings
            )
        if settings.google_play_service_account_file:
            token_provider = GoogleTokenProvider(
                http_client=http_client,
                service_account=load_service_account(settings.google_play_service_account_file),
                scope=OAUTH_SCOPE,
            )
            stores[StorePlatform.ANDROID] = GooglePlay(
                http_client=http_client, token_provider=token_provider, settings=settings
            )
        yield stores


def load_app_store_credentials(settings: EntitlementSettings) -> AppStoreCredentials | None:
    if not (
        settings.app_store_issuer_id
        and settings.app_store_key_id
        and settings.app_store_private_key_file
        and settings.app_store_root_certificate_file
    ):
        return None
    return AppStoreCredentials(
        issuer_id=settings.app_store_issuer_id,
        key_id=settings.app_store_key_id,
        private_key=settings.app_store_private_key_file.read_bytes(),
        root_certificate=x509.load_der_x509_certificate(
            settings.app_store_root_certificate_file.read_bytes()
        ),
    )
