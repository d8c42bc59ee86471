import pytest

from dev.nexus_stand_in import build_match, to_epoch_ms
from queueside.queue_source.nexus_event_parser import parse_event_status, parse_events
from queueside.queue_source.protocol import QueueSourceError, SourceMatchStatus
from tests.support.factories import EVENT_KEY, START_TIME, build_announcement, build_status


def parse_match(**fields):
    return parse_event_status(build_status(build_match("Qualification 1", START_TIME) | fields)).matches[0]


def test_empty_station_keeps_the_other_teams_at_their_stations():
    assert parse_match(redTeams=["254", None, "971"]).red_teams == [254, None, 971]


@pytest.mark.parametrize("team", ["254B", "", "0", "100000", {}])
def test_malformed_team_becomes_an_empty_station(team):
    assert parse_match(redTeams=["254", team, "971"]).red_teams == [254, None, 971]


def test_backup_team_is_kept():
    assert parse_match(blueTeams=["1", "2", "3", "10978"]).blue_teams == [1, 2, 3, 10978]


def test_null_fields_read_like_omitted_ones():
    null_fields = dict.fromkeys(["redTeams", "blueTeams", "times", "breakAfter", "replayOf"])
    bare_match = {"label": "Qualification 1", "status": "Queuing soon"}

    assert parse_match(**null_fields) == parse_event_status(build_status(bare_match)).matches[0]


@pytest.mark.parametrize("value", ["soon", 0, -1, 1e30, float("nan"), []])
def test_malformed_time_costs_only_that_time(value):
    times = parse_match(
        times={"estimatedQueueTime": value, "estimatedStartTime": to_epoch_ms(START_TIME)}
    ).times

    assert (times.estimated_queue, times.estimated_start) == (None, START_TIME)


def test_unknown_status_counts_as_uncalled():
    assert parse_match(status="Postponed").status is SourceMatchStatus.QUEUING_SOON


@pytest.mark.parametrize("malformed_match", [None, "Qualification 2", {}, {"label": 2}])
def test_malformed_match_is_skipped_and_logged(malformed_match, caplog):
    status = parse_event_status(build_status(malformed_match, build_match("Qualification 3", START_TIME)))

    assert [match.label for match in status.matches] == ["Qualification 3"]
    assert "Skipped malformed Nexus match" in caplog.text


@pytest.mark.parametrize(
    "document",
    [
        "Not found.",
        [],
        {"error": "maintenance"},
        {"eventKey": EVENT_KEY, "dataAsOfTime": to_epoch_ms(START_TIME), "match": {"label": "Final 1"}},
        build_status({}, {}),
    ],
)
def test_document_that_is_no_event_status_is_rejected(document):
    with pytest.raises(QueueSourceError, match="Not an event status"):
        parse_event_status(document)


def test_parts_request_names_its_team():
    request = {"id": "a", "parts": "Pulley", "requestedByTeam": "1234", "postedTime": to_epoch_ms(START_TIME)}

    [entry] = parse_event_status(build_status(partsRequests=[request])).announcements

    assert (entry.kind, entry.text, entry.team_number) == ("partsRequest", "Pulley", 1234)


def test_announcement_cut_inside_an_emoji_keeps_its_text():
    status = build_status(announcements=[build_announcement("a", "Pizza \ud83c", START_TIME)])

    assert parse_event_status(status).announcements[0].text == "Pizza ?"


def test_malformed_event_does_not_hide_the_others():
    valid_event = {"name": "Valid", "start": to_epoch_ms(START_TIME), "end": to_epoch_ms(START_TIME)}

    assert [event.key for event in parse_events({"broken": {"name": 1}, "valid": valid_event})] == ["valid"]


def test_error_object_is_not_an_empty_event_list():
    with pytest.raises(QueueSourceError, match="Not an event list"):
        parse_events({"error": "maintenance"})
