"""The SQL of a live display pass, built once and not for each batch."""

from sqlalchemy import bindparam, exists, or_, select, update

from queueside.database import RowsParameter
from queueside.devices.models import Device
from queueside.events.models import Event
from queueside.push.live_display_lifecycle import DisplayProgress
from queueside.push.models import OutboxAlert

PROGRESS_COLUMNS = [getattr(Device, name) for name in DisplayProgress._fields]

_DUE_EVENT_KEY = (
    select(Event.key)
    .where(
        Event.version.is_not(None),
        or_(
            Event.display_version.is_distinct_from(Event.version),
            Event.display_pass_at <= bindparam("pass_cutoff"),
        ),
        exists().where(Device.event_key == Event.key, Device.is_display_enabled),
        # Alerts go first: they compete with the displays for the processor and the gateway.
        ~exists().where(OutboxAlert.due_at <= bindparam("now")),
    )
    .order_by(Event.display_pass_at.nulls_first())
    .limit(1)
    .with_for_update(key_share=True, skip_locked=True)
)
CLAIM_DUE_EVENT = (
    update(Event)
    .where(Event.key == _DUE_EVENT_KEY.scalar_subquery())
    .values(display_version=Event.version, display_pass_at=bindparam("now"))
    .returning(Event.schedule_json, Event.data_as_of)
)

LOCK_DEVICES = (
    select(
        Device.id,
        Device.followed,
        Device.primary_team,
        Device.apns_environment,
        Device.platform,
        Device.push_token,
        Device.push_to_start_token,
        *PROGRESS_COLUMNS,
    )
    .where(
        Device.event_key == bindparam("event_key"),
        Device.is_display_enabled,
        Device.id.between(bindparam("first_id"), bindparam("last_id")),
    )
    .order_by(Device.id)
    .limit(bindparam("max_count"))
    .with_for_update(key_share=True)
)

PROGRESS_ROWS = RowsParameter([Device.id, *PROGRESS_COLUMNS])
UPDATE_PROGRESS = (
    update(Device)
    .where(Device.id == PROGRESS_ROWS.table.c.id)
    .values({name: PROGRESS_ROWS.table.c[name] for name in DisplayProgress._fields})
)
