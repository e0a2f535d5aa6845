from lokdhara.clock import get_system_time
from tests.factories import insert_article, insert_video
from tests.processes import start_api, start_process
from tests.weather.reports import insert_all_reports


async def test_schemathesis_finds_no_server_error_or_schema_violation(
    session, settings, process_options, log_path, monkeypatch, http_server
):
    # "0" is the id that Schemathesis generates most often.
    await insert_article(session, id="0", category_id="0", published_at=get_system_time())
    await insert_video(session, id="0", published_at=get_system_time())
    # Without a source and reports, the weather routes answer 503 by design.
    await insert_all_reports(session)
    process_options["environment"]["WEATHER_SOURCE_URL"] = http_server.get_url("/{city_id}")
    token = settings.publish_token.get_secret_value()
    process_options["environment"]["PUBLISH_TOKEN"] = token
    monkeypatch.chdir(log_path.parent)

    async with (
        start_api(**process_options) as api,
        start_process(
            "schemathesis",
            "run",
            f"{api.url}/openapi.json",
            f"--header=Authorization: Bearer {token}",
            "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
            "--phases=coverage,fuzzing",
            "--seed=1",
            "--max-examples=10",
            "--max-redirects=0",
            "--suppress-health-check=all",
            **process_options,
        ) as schemathesis,
    ):
        assert await schemathesis.wait() == 0, log_path.read_text()
