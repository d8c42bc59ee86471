"""Generated responses, well-formed and not, through the parsers and the status rules."""

from contextlib import suppress

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.nexus_stand_in import to_epoch_ms
from queueside.pits.team_rules import build_team_list
from queueside.push.alert_rules import build_alerts, find_due_keys
from queueside.queue_source.nexus_event_parser import parse_event_status, parse_events
from queueside.queue_source.nexus_pit_parser import (
    parse_inspections,
    parse_pit_addresses,
    parse_pit_map,
    parse_team_numbers,
)
from queueside.queue_source.protocol import QueueSourceError
from queueside.schedule.schemas import Schedule
from tests.support.factories import START_TIME, derive_schedule

seeded = settings(
    derandomize=True, database=None, deadline=None, max_examples=60, suppress_health_check=list(HealthCheck)
)

texts = st.text(st.characters(codec=None, exclude_categories=()), max_size=8) | st.just("\ud83c")
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(texts, children, max_size=2),
    max_leaves=3,
)


def allow_garbage(strategy):
    """Draw from `strategy` four times in five, and otherwise any JSON value."""
    return st.integers(0, 4).flatmap(lambda choice: json_values if choice == 4 else strategy)


def build_objects(**fields):
    return st.fixed_dictionaries({name: allow_garbage(strategy) for name, strategy in fields.items()})


timestamps = st.integers(-3_600_000, 3_600_000).map(lambda offset_ms: to_epoch_ms(START_TIME) + offset_ms)
teams = st.integers(1, 9).map(str)
matches = build_objects(
    label=st.sampled_from(["Practice 1", "Qualification 1", "Qualification 1 Replay", "Final 2"]) | texts,
    status=st.sampled_from(["On field", "On deck", "Now queuing", "Queuing soon"]),
    redTeams=st.lists(allow_garbage(teams), max_size=4),
    breakAfter=st.sampled_from([None, "Lunch", "End of day"]),
    times=build_objects(
        estimatedQueueTime=timestamps, estimatedStartTime=timestamps, actualCommitTime=st.none()
    ),
)
announcements = build_objects(id=texts, announcement=texts, postedTime=timestamps)
schedules = st.builds(
    lambda match_list, entries: derive_schedule({"label": "Practice 0"}, *match_list, announcements=entries),
    st.lists(matches, max_size=6),
    allow_garbage(st.lists(announcements, max_size=2)),
)
points = build_objects(x=st.floats(1, 2000), y=st.floats(1, 2000))
elements = st.dictionaries(
    texts, build_objects(position=points, size=points, team=teams, label=texts), max_size=3
)


@seeded
@given(schedules)
def test_at_most_one_match_is_on_the_field(schedule):
    assert sum(item.status == "onField" for item in schedule.items) <= 1


@seeded
@given(schedules)
def test_ids_are_unique(schedule):
    assert len({item.id for item in schedule.items}) == len(schedule.items)


@seeded
@given(schedules)
def test_schedule_survives_storage(schedule):
    assert Schedule.model_validate_json(schedule.model_dump_json()) == schedule


@seeded
@given(schedules)
def test_every_due_alert_has_a_text(schedule):
    keys = find_due_keys(derive_schedule(), schedule, START_TIME)

    assert all(alert.title for alert in build_alerts(keys, schedule, START_TIME))


@seeded
@given(json_values)
def test_parsers_raise_only_source_errors(document):
    parsers = (
        parse_events,
        parse_event_status,
        parse_team_numbers,
        parse_pit_addresses,
        parse_pit_map,
        parse_inspections,
    )
    for parse in parsers:
        with suppress(QueueSourceError):
            assert parse(document) is not None


@seeded
@given(elements, elements)
def test_pit_positions_are_within_the_map(pits, labels):
    pit_map = parse_pit_map({"size": {"x": 1000, "y": 500}, "pits": pits, "labels": labels})

    team_list = build_team_list([], {}, pit_map, None, [])

    assert pit_map.model_dump_json()
    assert all(0 <= team.pit_x <= 1 and 0 <= team.pit_y <= 1 for team in team_list.teams)
