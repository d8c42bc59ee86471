"""The queuing of alerts, inside the transaction that stores a snapshot."""

from collections import defaultdict
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from queueside.devices.models import Device
from queueside.push.alert_rules import AlertKey, build_alerts, find_due_keys, select_keys
from queueside.push.alert_statements import ALERT_ROWS, INSERT_ALERTS, INSERT_NEW_KEYS, KEY_ROWS
from queueside.push.models import NO_TEAM
from queueside.push.schemas import AlertType
from queueside.schedule.schemas import Schedule


async def queue_alerts(
    connection: AsyncConnection, previous: Schedule | None, current: Schedule, now: datetime
) -> None:
    due_keys = find_due_keys(previous, current, now)
    if not due_keys:
        return
    device_keys = await select_device_keys(connection, current.event_key, due_keys)
    new_keys = await record_keys(connection, current.event_key, device_keys)

    @cache
    def build_payloads(keys: tuple[AlertKey, ...]) -> list[str]:
        return [alert.model_dump_json() for alert in build_alerts(keys, current, now)]

    rows = [
        (device_id, payload_json)
        for device_id, keys in new_keys.items()
        for payload_json in build_payloads(tuple(keys))
    ]
    await connection.execute(INSERT_ALERTS, {**ALERT_ROWS.bind_rows(rows), "now": now})


async def select_device_keys(
    connection: AsyncConnection, event_key: str, due_keys: list[AlertKey]
) -> list[tuple[UUID, AlertKey]]:
    query = select(Device.id, Device.alert_types, Device.alerted_teams).where(
        Device.event_key == event_key, Device.push_token.is_not(None)
    )
    teams = {key.team for key in due_keys}
    if None not in teams:
        query = query.where(Device.alerted_teams.overlap(list(teams)))
    return [
        (device_id, key)
        for device_id, alert_types, alerted_teams in await connection.execute(query)
        for key in select_keys(due_keys, alert_types, alerted_teams)
    ]


async def record_keys(
    connection: AsyncConnection, event_key: str, device_keys: list[tuple[UUID, AlertKey]]
) -> dict[UUID, list[AlertKey]]:
    """Store `device_keys` and return those that were not stored before, by device id."""
    rows = [(device_id, key.type.value, key.item_id, key.team or NO_TEAM) for device_id, key in device_keys]
    parameters = {**KEY_ROWS.bind_rows(rows), "event_key": event_key}
    new_keys = defaultdict(list)
    for device_id, alert_type, item_id, team in await connection.execute(INSERT_NEW_KEYS, parameters):
        new_keys[device_id].append(
            AlertKey(AlertType(alert_type), item_id, None if team == NO_TEAM else team)
        )
    return new_keys
