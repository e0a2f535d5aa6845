"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Self
from urllib.parse import urlsplit

from pydantic import (
    EmailStr,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from lokdhara.schemas import HttpUrlText

MIN_PUBLISH_TOKEN_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: SecretStr
    publish_token: Annotated[SecretStr, Field(min_length=MIN_PUBLISH_TOKEN_LENGTH)] | None = None
    sources_file: FilePath | None = None
    image_hosts: Annotated[frozenset[str], NoDecode] = frozenset()
    live_video_url: HttpUrlText | None = None
    live_audio_url: HttpUrlText | None = None
    weather_source_url: HttpUrlText | None = None
    smtp_url: SecretStr | None = None
    feedback_sender: EmailStr | None = None
    feedback_recipient: EmailStr | None = None
    response_cache_seconds: float = Field(default=2, ge=0, le=5)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        _check_url(url, schemes=("postgresql", "postgres"))
        return url

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_url(cls, url: SecretStr | None) -> SecretStr | None:
        if url is not None:
            _check_url(url, schemes=("smtp", "smtps"))
        return url

    @field_validator("image_hosts", mode="before")
    @classmethod
    def split_image_hosts(cls, hosts: object) -> object:
        if isinstance(hosts, str):
            return {host.strip().lower() for host in hosts.split(",") if host.strip()}
        return hosts

    @field_validator("image_hosts")
    @classmethod
    def check_image_hosts(cls, hosts: frozenset[str]) -> frozenset[str]:
        if any("/" in host or "*" in host for host in hosts):
            raise ValueError("expected host names without a scheme, path or wildcard")
        return hosts

    @field_validator("weather_source_url")
    @classmethod
    def check_weather_placeholders(cls, template: str | None) -> str | None:
        if template is not None:
            try:
                template.format(city_id="del", lat=0.0, lon=0.0)
            except (LookupError, AttributeError, ValueError) as error:
                raise ValueError("the only placeholders are {city_id}, {lat} and {lon}") from error
        return template

    @model_validator(mode="after")
    def check_mail_addresses(self) -> Self:
        if self.smtp_url and not (self.feedback_sender and self.feedback_recipient):
            raise ValueError("SMTP_URL requires FEEDBACK_SENDER and FEEDBACK_RECIPIENT")
        return self


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid variable.

    The message omits the values, which can hold passwords.
    """
    try:
        return Settings()
    except ValidationError as error:
        lines = []
        for detail in error.errors():
            variable_names = [str(name).upper() for name in detail["loc"][:1]]
            reason = detail["msg"].removeprefix("Value error, ")
            lines.append(": ".join(["Invalid setting", *variable_names, reason]))
        raise SystemExit("\n".join(lines)) from None


def _check_url(url: SecretStr, *, schemes: tuple[str, ...]) -> None:
    try:
        parts = urlsplit(url.get_secret_value())
        is_valid = parts.scheme in schemes and parts.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise ValueError(f"expected a URL such as {schemes[0]}://user:password@host:port")
