import pytest
from sqlalchemy import make_url

from dev.fake_push_gateway import FakePushGateway
from dev.server_runners import find_free_port
from queueside.__main__ import load_push_gateway
from queueside.process import check_database, load_settings
from queueside.settings import ProductionSettings


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "", "DATABASE_URL: not set"),
        ("NEXUS_API_KEY", "", "NEXUS_API_KEY: not set"),
        (
            "DATABASE_URL",
            "mysql://user:secret@localhost/db",
            "DATABASE_URL: Value error, must be a postgresql:// URL",
        ),
        ("NEXUS_API_KEY", "secret\nkey", "NEXUS_API_KEY: Value error, must be printable ASCII"),
        ("POLL_INTERVAL_SECONDS", "0", "POLL_INTERVAL_SECONDS: Input should be greater than or equal to 0.1"),
    ],
)
def test_bad_setting_stops_the_start_with_one_line(monkeypatch, name, value, expected_message):
    for variable in (
        {"DATABASE_URL": "postgresql://localhost/db", "NEXUS_API_KEY": "key"} | {name: value}
    ).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    assert exit_info.value.code == expected_message


def test_unreachable_database_stops_the_start_with_one_line_and_no_password():
    with pytest.raises(SystemExit, match=r"^DATABASE_URL: [^\n]*refused$") as exit_info:
        check_database(f"postgresql://user:secret@127.0.0.1:{find_free_port()}/queueside")

    assert "secret" not in exit_info.value.code


def test_unmigrated_database_stops_the_start(migrated_database_url):
    url = make_url(migrated_database_url).set(database="postgres").render_as_string(hide_password=False)

    with pytest.raises(SystemExit, match="alembic upgrade head"):
        check_database(url)


def test_push_gateway_is_loaded_by_name():
    assert isinstance(load_push_gateway("dev.fake_push_gateway:FakePushGateway"), FakePushGateway)


@pytest.mark.parametrize("name", ["missing.module:create", "builtins:object", "not a name"])
def test_unusable_push_gateway_stops_the_start(name):
    with pytest.raises(SystemExit, match=r"^PUSH_GATEWAY: "):
        load_push_gateway(name)
