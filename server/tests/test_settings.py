import pytest

from lokdhara.settings import load_settings


@pytest.fixture(autouse=True)
def set_database_url(clear_settings_environment, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///news")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/news"),
        ("DATABASE_URL", "postgresql://localhost:port/news"),
        ("PUBLISH_TOKEN", "x" * 31),
        ("SOURCES_FILE", "missing.toml"),
        ("IMAGE_HOSTS", "https://cdn.example/"),
        ("LIVE_VIDEO_URL", "rtmp://media.example/live"),
        ("WEATHER_SOURCE_URL", "https://weather.example/{city}"),
        ("SMTP_URL", "mail.example"),
        ("FEEDBACK_SENDER", "newsroom"),
        ("RESPONSE_CACHE_SECONDS", "60"),
    ],
)
def test_error_names_the_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting: {name}: "):
        load_settings()


def test_error_omits_the_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://news:s3cret@localhost/news")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert "s3cret" not in str(exit_info.value)


def test_smtp_url_requires_both_mail_addresses(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "smtp://mail.example")

    with pytest.raises(SystemExit, match="requires FEEDBACK_SENDER and FEEDBACK_RECIPIENT"):
        load_settings()


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("PUBLISH_TOKEN", "")

    assert load_settings().publish_token is None


def test_image_hosts_are_split_and_lowercased(monkeypatch):
    monkeypatch.setenv("IMAGE_HOSTS", "CDN.example, media.example,")

    assert load_settings().image_hosts == {"cdn.example", "media.example"}
