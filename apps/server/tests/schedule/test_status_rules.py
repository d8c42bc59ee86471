import pytest

from dev.nexus_stand_in import build_match, to_epoch_ms
from tests.support.factories import START_TIME, add_minutes, build_announcement, derive_schedule


def derive_statuses(*matches):
    return [item.status for item in derive_schedule(*matches).items]


def build_played_match(label="Qualification 1", minutes_ago=0, **fields):
    return build_match(label, add_minutes(-minutes_ago), "On field", **fields)


def build_future_match(label="Qualification 2", status="Queuing soon", **fields):
    return build_match(label, add_minutes(60), status, **fields)


def test_only_the_last_on_field_match_is_on_the_field():
    labels = [f"Practice {n}" for n in range(1, 12)] + [f"Qualification {n}" for n in range(1, 18)]

    assert derive_statuses(*map(build_played_match, labels)) == ["finished"] * 27 + ["onField"]


def test_abandoned_match_before_the_on_field_match_is_finished():
    assert derive_statuses(build_future_match("Practice 6"), build_played_match()) == ["finished", "onField"]


def test_uncalled_practice_match_is_finished_once_a_qualification_is_called():
    statuses = derive_statuses(
        build_future_match("Practice 9"), build_future_match("Qualification 1", "On deck")
    )

    assert statuses == ["finished", "onDeck"]


@pytest.mark.parametrize(
    ("label", "called_label"), [("Practice 9", "Practice 10"), ("Qualification 80", "Playoff 1")]
)
def test_other_match_that_is_passed_over_stays_upcoming(label, called_label):
    statuses = derive_statuses(build_future_match(label), build_future_match(called_label, "On deck"))

    assert statuses == ["scheduled", "onDeck"]


@pytest.mark.parametrize(
    ("played_label", "overdue_label", "minutes_ago", "expected"),
    [
        ("Practice 8", "Practice 9", 120, "finished"),
        ("Final 2", "Final 3", 120, "finished"),
        ("Final 2", "Final 3", 119, "queuingSoon"),
        ("Qualification 8", "Qualification 9", 600, "queuingSoon"),
    ],
)
def test_only_an_overdue_optional_match_is_finished_two_hours_after_the_last_start(
    played_label, overdue_label, minutes_ago, expected
):
    overdue_match = build_match(overdue_label, add_minutes(20))

    assert derive_statuses(build_played_match(played_label, minutes_ago), overdue_match)[1] == expected


def test_practice_match_that_is_not_yet_due_stays_upcoming_after_a_long_break():
    assert (
        derive_statuses(build_played_match("Practice 8", 180), build_future_match("Practice 9"))[1]
        == "scheduled"
    )


def test_overdue_practice_match_of_the_next_day_stays_upcoming():
    last_of_day = build_played_match("Practice 8", 900, breakAfter="End of day")

    assert derive_statuses(last_of_day, build_match("Practice 9", add_minutes(20)))[2] == "queuingSoon"


def test_third_final_stays_upcoming_while_an_earlier_playoff_is_overdue():
    statuses = derive_statuses(
        build_played_match("Qualification 80", 150),
        build_match("Playoff 1", add_minutes(20)),
        build_future_match("Final 3"),
    )

    assert statuses == ["finished", "queuingSoon", "scheduled"]


def test_break_after_an_abandoned_match_never_starts():
    abandoned_match = build_match("Practice 9", add_minutes(20), breakAfter="Lunch")

    assert derive_statuses(build_played_match("Practice 8", 120), abandoned_match)[2] == "finished"


@pytest.mark.parametrize(("minutes_ago", "expected"), [(19, "onField"), (20, "finished")])
def test_on_field_match_finishes_20_minutes_after_its_start(minutes_ago, expected):
    assert derive_statuses(build_played_match(minutes_ago=minutes_ago), build_future_match())[0] == expected


@pytest.mark.parametrize(("minutes_ago", "expected"), [(4, "onField"), (5, "finished")])
def test_match_before_a_break_finishes_5_minutes_after_its_start(minutes_ago, expected):
    match = build_played_match(minutes_ago=minutes_ago, breakAfter="Lunch")

    assert derive_statuses(match, build_future_match())[0] == expected


@pytest.mark.parametrize(
    ("label", "next_label", "expected"),
    [("Practice 6", "Qualification 1", "finished"), ("Playoff 13", "Final 1", "onField")],
)
def test_last_match_of_a_phase_finishes_after_5_minutes(label, next_label, expected):
    assert derive_statuses(build_played_match(label, 5), build_future_match(next_label))[0] == expected


def test_committed_score_finishes_the_match_at_once():
    match = build_played_match()
    match["times"]["actualCommitTime"] = to_epoch_ms(START_TIME)

    assert derive_statuses(match, build_future_match())[0] == "finished"


def test_actual_start_overrides_the_estimate():
    match = build_played_match(minutes_ago=30)
    match["times"]["actualStartTime"] = to_epoch_ms(add_minutes(-1))

    assert derive_statuses(match, build_future_match())[0] == "onField"


def test_match_without_a_start_times_out_from_reaching_the_field():
    match = build_played_match(times={"actualOnFieldTime": to_epoch_ms(add_minutes(-20))})

    assert derive_statuses(match, build_future_match())[0] == "finished"


@pytest.mark.parametrize(("status", "expected"), [("On deck", "onDeck"), ("Now queuing", "nowQueuing")])
def test_called_match_keeps_its_status(status, expected):
    assert derive_statuses(build_future_match(status=status)) == [expected]


@pytest.mark.parametrize(
    ("minutes_to_queue", "expected"),
    [(-3, "queuingSoon"), (20, "queuingSoon"), (21, "scheduled"), (2 * 24 * 60, "scheduled")],
)
def test_uncalled_match_is_queuing_soon_only_within_20_minutes(minutes_to_queue, expected):
    assert derive_statuses(build_match("Qualification 120", add_minutes(minutes_to_queue + 20))) == [expected]


def test_undecided_playoff_match_stays_in_order_without_teams_or_times():
    undecided = {"label": "Playoff 5", "status": "Queuing soon", "times": {}}

    item = derive_schedule(build_future_match("Playoff 4"), undecided, build_future_match("Playoff 6")).items[
        1
    ]

    assert (item.short_label, item.status, item.red_teams, item.est_start_time) == (
        "M5",
        "scheduled",
        [],
        None,
    )


@pytest.mark.parametrize(
    ("minutes_ago", "next_status", "expected"),
    [(0, "Queuing soon", "scheduled"), (5, "Queuing soon", "inProgress"), (5, "On deck", "finished")],
)
def test_break_runs_from_the_preceding_finish_to_the_next_call(minutes_ago, next_status, expected):
    match = build_played_match(minutes_ago=minutes_ago, breakAfter="Lunch")

    assert derive_statuses(match, build_future_match(status=next_status))[1] == expected


def test_break_says_when_it_starts_and_when_queuing_resumes():
    lunch = derive_schedule(build_played_match(breakAfter="Lunch"), build_future_match()).items[1]

    assert (lunch.est_start_time, lunch.est_end_time) == (add_minutes(5), add_minutes(40))


def test_break_has_no_end_when_queuing_continues_through_it():
    next_match = build_match("Playoff 11", add_minutes(15))

    schedule = derive_schedule(build_played_match("Playoff 10", breakAfter="Break"), next_match)

    assert schedule.items[1].est_end_time is None


@pytest.mark.parametrize(
    ("label", "expected_kind"),
    [
        ("Lunch", "lunch"),
        ("Alliance selection", "allianceSelection"),
        ("End of day", "endOfDay"),
        ("Awards break", "break"),
        ("Opening ceremonies", "break"),
    ],
)
def test_break_keeps_its_label_and_gets_a_kind(label, expected_kind):
    item = derive_schedule(build_played_match(breakAfter=label)).items[1]

    assert (item.label, item.kind) == (label, expected_kind)


def test_repeated_breaks_and_labels_have_distinct_ids():
    labels = ["Practice 9", "Qualification 9", "Qualification 9 Replay", "Qualification 9 Replay"]

    items = derive_schedule(*(build_played_match(label, breakAfter="Lunch") for label in labels)).items

    assert len({item.id for item in items}) == 8


def test_replay_is_a_second_row_that_names_the_original():
    replay = build_future_match("Qualification 24 Replay", "Now queuing", replayOf="Qualification 24")

    items = derive_schedule(build_played_match("Qualification 24"), replay).items

    assert [(item.short_label, item.replay_of) for item in items] == [
        ("Q24", None),
        ("Q24 R", "Qualification 24"),
    ]


def test_announcements_are_listed_newest_first():
    announcements = [
        build_announcement("old", "A", add_minutes(-9)),
        build_announcement("new", "B", START_TIME),
    ]

    assert [entry.id for entry in derive_schedule(announcements=announcements).announcements] == [
        "new",
        "old",
    ]
