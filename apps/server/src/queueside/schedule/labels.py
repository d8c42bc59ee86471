"""What a match's label determines: its id, short label and phase."""

import hashlib
import re

KNOWN_LABEL_PATTERN = re.compile(r"(Practice|Qualification|Playoff|Final) ([0-9]+)( Replay)?")
SHORT_PREFIXES = {"Practice": "P", "Qualification": "Q", "Playoff": "M", "Final": "F"}


def build_match_id(label: str) -> str:
    slug = re.sub(r"[^a-z0-9]+", "-", label.lower()).strip("-")
    if KNOWN_LABEL_PATTERN.fullmatch(label):
        return slug
    # The hash separates unknown labels that differ only in characters that the slug drops.
    return f"{slug[:40] or 'match'}-{hashlib.sha256(label.encode()).hexdigest()[:8]}"


def build_short_label(label: str) -> str:
    if parts := KNOWN_LABEL_PATTERN.fullmatch(label):
        return f"{SHORT_PREFIXES[parts[1]]}{parts[2]}{' R' if parts[3] else ''}"
    return label


def is_optional_match(label: str) -> bool:
    """Events abandon practice matches, and list the third final before it is known to be needed."""
    return label.startswith("Practice ") or label == "Final 3"


def get_phase(label: str) -> str:
    first_word = label.partition(" ")[0]
    return "Playoff" if first_word == "Final" else first_word
