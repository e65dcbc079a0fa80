"""All settings. Each field is read from the environment variable of its name in upper case."""

from pydantic import DirectoryPath, Field, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

from lowtide.auth.settings import AuthSettings
from lowtide.catalog.manifest import DEFAULT_MEDIA_DIRECTORY
from lowtide.chat.settings import ChatSettings
from lowtide.entitlements.settings import EntitlementSettings
from lowtide.push.settings import PushSettings
from lowtide.weather.settings import WeatherSettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations need too."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(
    AuthSettings,
    EntitlementSettings,
    ChatSettings,
    WeatherSettings,
    PushSettings,
    DatabaseSettings,
):
    model_config = DatabaseSettings.model_config

    media_directory: DirectoryPath = DEFAULT_MEDIA_DIRECTORY
    run_scheduled_jobs: bool = True
