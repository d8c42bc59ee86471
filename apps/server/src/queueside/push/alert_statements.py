"""The SQL that fills and drains the alert outbox, built once and not for each batch."""

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from queueside.database import RowsParameter
from queueside.devices.models import Device
from queueside.push.models import OutboxAlert, RecordedAlert

_KEY_COLUMNS = [RecordedAlert.device_id, RecordedAlert.type, RecordedAlert.item_id, RecordedAlert.team]
KEY_ROWS = RowsParameter(_KEY_COLUMNS)
INSERT_NEW_KEYS = (
    insert(RecordedAlert)
    .from_select(
        [*_KEY_COLUMNS, RecordedAlert.event_key],
        select(KEY_ROWS.table, bindparam("event_key", type_=RecordedAlert.event_key.type)),
    )
    .on_conflict_do_nothing()
    .returning(RecordedAlert.device_id, RecordedAlert.type, RecordedAlert.item_id, RecordedAlert.team)
)

_ALERT_COLUMNS = [OutboxAlert.device_id, OutboxAlert.payload_json]
ALERT_ROWS = RowsParameter(_ALERT_COLUMNS)
INSERT_ALERTS = insert(OutboxAlert).from_select(
    [*_ALERT_COLUMNS, OutboxAlert.due_at],
    select(ALERT_ROWS.table, bindparam("now", type_=OutboxAlert.due_at.type)),
)

_DUE_IDS = (
    select(OutboxAlert.id)
    .where(OutboxAlert.due_at <= bindparam("now"))
    .order_by(OutboxAlert.id)
    .limit(bindparam("max_count"))
    .with_for_update(skip_locked=True)
    .cte()
)
_LEASED_ALERTS = (
    update(OutboxAlert)
    .where(OutboxAlert.id == _DUE_IDS.c.id)
    .values(due_at=bindparam("lease_end"))
    .returning(OutboxAlert.id, OutboxAlert.device_id, OutboxAlert.payload_json, OutboxAlert.failure_count)
    .cte()
)
LEASE_DUE_ALERTS = (
    select(
        _LEASED_ALERTS.c.id,
        _LEASED_ALERTS.c.payload_json,
        _LEASED_ALERTS.c.failure_count,
        Device.event_key,
        Device.platform,
        Device.push_token,
        Device.apns_environment,
    )
    .outerjoin_from(_LEASED_ALERTS, Device, Device.id == _LEASED_ALERTS.c.device_id)
    .order_by(_LEASED_ALERTS.c.id)
)

FINISHED_ROWS = RowsParameter([OutboxAlert.id])
DELETE_FINISHED_ALERTS = delete(OutboxAlert).where(OutboxAlert.id == FINISHED_ROWS.table.c.id)

RETRY_ROWS = RowsParameter([OutboxAlert.id, OutboxAlert.due_at])
SCHEDULE_RETRIES = (
    update(OutboxAlert)
    .where(OutboxAlert.id == RETRY_ROWS.table.c.id)
    .values(due_at=RETRY_ROWS.table.c.due_at, failure_count=OutboxAlert.failure_count + 1)
)
