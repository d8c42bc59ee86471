"""The event list as clients receive it."""

from typing import Annotated

from pydantic import AwareDatetime, StringConstraints

from queueside.api_model import ApiModel

# Offseason keys are free text, so only control characters are excluded.
EventKey = Annotated[str, StringConstraints(min_length=1, max_length=100, pattern=r"^[^\x00-\x1f]+$")]


class EventSummary(ApiModel):
    key: EventKey
    name: str
    start_date: AwareDatetime
    end_date: AwareDatetime


class EventList(ApiModel):
    events: list[EventSummary]
