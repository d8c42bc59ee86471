"""Settings, read from environment variables of the same names in upper case."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

POSTGRESQL_SCHEMES = ("postgres", "postgresql", "postgresql+psycopg")


def check_header_value(secret: SecretStr) -> SecretStr:
    """Reject what an HTTP header cannot carry, because the client's error would quote the secret."""
    value = secret.get_secret_value().strip()
    if not re.fullmatch(r"[ -~]+", value):
        raise ValueError("must be printable ASCII")
    return SecretStr(value)


HeaderSecret = Annotated[SecretStr, AfterValidator(check_header_value)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            scheme = make_url(value).drivername
        except (ArgumentError, ValueError):
            scheme = None
        if scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("must be a postgresql:// URL")
        return value


class Settings(DatabaseSettings):
    nexus_base_url: HttpUrl = HttpUrl("https://frc.nexus/api/v1")
    nexus_webhook_token: HeaderSecret | None = None
    poll_interval_seconds: float = Field(default=5, ge=0.1, le=60)
    registrations_per_minute: int = Field(default=6000, ge=1)
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)


class ProductionSettings(Settings):
    nexus_api_key: HeaderSecret
    push_gateway: str | None = None
