"""What identifies the app that may open card links."""

import re
from typing import Annotated

from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

FINGERPRINT_PATTERN = re.compile(r"([0-9A-F]{2}:){31}[0-9A-F]{2}")


class LinkSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    app_identifier: str = Field(default="app.queueside", pattern=r"^[\w-]+(\.[\w-]+)+$")
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_cert_fingerprints: Annotated[list[str], NoDecode] = Field(default=[], validate_default=False)

    @field_validator("android_cert_fingerprints", mode="before")
    @classmethod
    def parse_fingerprints(cls, value: str) -> list[str]:
        fingerprints = [item.strip().upper() for item in value.split(",")]
        if not all(FINGERPRINT_PATTERN.fullmatch(fingerprint) for fingerprint in fingerprints):
            raise ValueError(
                "must be comma-separated SHA-256 fingerprints, each 32 hex pairs joined by colons"
            )
        return fingerprints
