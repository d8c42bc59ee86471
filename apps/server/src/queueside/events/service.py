"""The list of events, and the decision whether an event key is known."""

from datetime import timedelta

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.errors import ApiError, SourceUnavailableError
from queueside.events.models import Event
from queueside.events.schemas import EventKey, EventList, EventSummary
from queueside.prepared_body import PreparedBody
from queueside.queue_source.cached_resource import CachedResource
from queueside.queue_source.protocol import QueueSource

EVENT_LIST_MAX_AGE = timedelta(minutes=5)
EVENT_KEY_ADAPTER: TypeAdapter[str] = TypeAdapter(EventKey)


class EventNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "event_not_found", "No event has this key.")


class EventListing:
    def __init__(self, events: list[EventSummary]) -> None:
        self.events_by_key = {event.key: event for event in events}
        self.body = PreparedBody(EventList(events=sorted(events, key=lambda e: (e.start_date, e.key))))


class EventService:
    def __init__(self, source: QueueSource, sessions: SessionFactory, clock: Clock) -> None:
        async def fetch_listing() -> EventListing:
            return EventListing(await source.fetch_events())

        self._sessions = sessions
        self._listing = CachedResource(fetch_listing, EventListing([]), EVENT_LIST_MAX_AGE, clock)

    async def get_listing(self) -> EventListing:
        await self._listing.refresh_if_due()
        if not self._listing.revision:
            raise SourceUnavailableError
        return self._listing.value

    async def ensure_stored(self, event_key: str) -> None:
        """Create the row of a listed event. Raise `EventNotFoundError` if it is neither stored nor listed."""
        try:
            EVENT_KEY_ADAPTER.validate_python(event_key)
        except ValidationError:
            raise EventNotFoundError from None
        async with self._sessions() as session:
            if await session.scalar(select(Event.key).where(Event.key == event_key)):
                return
        event = (await self.get_listing()).events_by_key.get(event_key)
        if event is None:
            raise EventNotFoundError
        async with self._sessions.begin() as session:
            await session.execute(
                insert(Event).values(key=event.key, end_date=event.end_date).on_conflict_do_nothing()
            )

    async def update_end_dates(self) -> None:
        """Copy end dates from the list, so that an event that was extended is still polled and kept."""
        async with self._sessions() as session:
            stored_events = (await session.execute(select(Event.key, Event.end_date))).all()
        if not stored_events:
            return
        await self._listing.refresh_if_due()
        for key, end_date in stored_events:
            event = self._listing.value.events_by_key.get(key)
            if event and event.end_date != end_date:
                async with self._sessions.begin() as session:
                    await session.execute(
                        update(Event).where(Event.key == key).values(end_date=event.end_date)
                    )
