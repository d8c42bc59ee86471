import re

import pytest

from queueside.schedule.labels import build_match_id, build_short_label


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Practice 3", "P3"),
        ("Qualification 24", "Q24"),
        ("Qualification 24 Replay", "Q24 R"),
        ("Playoff 8", "M8"),
        ("Final 1", "F1"),
        ("Mentor match", "Mentor match"),
    ],
)
def test_short_label_abbreviates_known_labels_only(label, expected):
    assert build_short_label(label) == expected


def test_id_of_a_known_label_is_readable():
    assert build_match_id("Qualification 24 Replay") == "qualification-24-replay"


@pytest.mark.parametrize("label", ["Final 1/2?", "決勝", "../.."])
def test_id_of_an_unknown_label_is_url_safe(label):
    assert re.fullmatch(r"[a-z0-9-]+", build_match_id(label))


def test_labels_that_differ_only_in_punctuation_have_different_ids():
    assert build_match_id("Final 1") != build_match_id("Final #1")
