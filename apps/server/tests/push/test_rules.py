"""Runs rule_cases.json, which the app's Jest suite also runs against its twins of these rules."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from queueside.devices.schemas import Platform
from queueside.push.alert_rules import AlertKey, build_alerts, find_due_keys, select_keys
from queueside.push.live_display_rules import (
    build_content,
    build_state,
    find_next_match,
    get_phase,
    index_schedule,
)
from queueside.push.schemas import AlertType, LiveDisplayEvent, PushToken
from queueside.schedule.schemas import Schedule

CASES = json.loads(Path(__file__).with_name("rule_cases.json").read_text(encoding="utf-8"))
NOW = datetime.fromisoformat(CASES["now"])


def parametrize_cases(section):
    return pytest.mark.parametrize("case", CASES[section], ids=lambda case: case["name"])


def build_schedule(items, announcements=()):
    return Schedule.model_validate(
        {
            "eventKey": CASES["eventKey"],
            "version": 1,
            "items": [CASES["itemDefaults"] | item for item in items],
            "announcements": [CASES["announcementDefaults"] | entry for entry in announcements],
        }
    )


def assert_matches_subset(actual, expected):
    """Like Jest's `toMatchObject`: `actual` may have keys that `expected` lacks."""
    if isinstance(expected, dict):
        for key, value in expected.items():
            assert_matches_subset(actual[key], value)
    elif isinstance(expected, list):
        for actual_element, expected_element in zip(actual, expected, strict=True):
            assert_matches_subset(actual_element, expected_element)
    else:
        assert actual == expected


@parametrize_cases("alerts")
def test_alerts(case):
    previous = build_schedule(**case["previous"]) if case["previous"] else None
    current = build_schedule(**case["current"])
    enabled_types = case.get("enabledTypes", list(AlertType))

    keys = select_keys(find_due_keys(previous, current, NOW), enabled_types, case["alertedTeams"])
    alerts = build_alerts(keys, current, NOW)

    assert_matches_subset([alert.model_dump(mode="json") for alert in alerts], case["expected"])


@parametrize_cases("nextMatch")
def test_next_match(case):
    match = find_next_match(build_schedule(case["items"]).items)

    assert (match.id if match else None) == case["expected"]


@parametrize_cases("liveDisplayPhase")
def test_live_display_phase(case):
    assert get_phase(build_schedule(case["items"]).items, NOW) == case["expected"]


@parametrize_cases("liveDisplayContent")
def test_live_display_content(case):
    index = index_schedule(build_schedule(case["items"]), NOW)

    content = build_content(index, case["followed"], case["primaryTeam"])

    assert_matches_subset(content.model_dump(mode="json"), case["expected"])


def test_jump_to_the_field_makes_both_keys_due():
    previous = build_schedule([{"status": "queuingSoon"}])
    current = build_schedule([{"status": "onField"}])

    keys = select_keys(find_due_keys(previous, current, NOW), list(AlertType), [6665])

    assert keys == (
        AlertKey(AlertType.CALLED_TO_QUEUE, "q35", 6665),
        AlertKey(AlertType.ON_FIELD, "q35", 6665),
    )


def test_state_becomes_stale_15_minutes_after_its_data():
    content = build_content(index_schedule(build_schedule([{}]), NOW), [], None)

    state = build_state(LiveDisplayEvent.UPDATE, CASES["eventKey"], content, NOW)

    assert state.stale_at == datetime.fromisoformat(CASES["staleAt"])


def test_state_of_100_followed_teams_is_under_4_kb():
    teams = range(99900, 100000)
    times = {"estQueueTime": CASES["now"], "estStartTime": CASES["now"]}
    items = [{"id": f"qualification-{team}-replay", "redTeams": [team], **times} for team in teams]
    content = build_content(index_schedule(build_schedule(items), NOW), teams, teams[-1])

    state = build_state(LiveDisplayEvent.UPDATE, CASES["eventKey"], content, NOW)

    # APNs carries the state as a string within JSON, so the limit applies to the escaped form.
    assert len(json.dumps(state.model_dump_json())) < 4096


def test_token_value_is_absent_from_repr():
    assert "secret" not in repr(PushToken(platform=Platform.IOS, value="secret"))
