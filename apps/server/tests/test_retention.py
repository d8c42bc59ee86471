from datetime import timedelta

import pytest

from queueside.devices.models import Device
from queueside.events.models import Event
from queueside.push.models import RecordedAlert


@pytest.mark.parametrize(
    ("days_after_end", "expected_counts"), [(5, [1, 1, 1]), (6, [0, 0, 1]), (90, [0, 0, 0])]
)
async def test_devices_and_keys_go_after_6_days_and_the_schedule_after_90(
    server, event, clock, days_after_end, expected_counts
):
    await server.register()
    event.set_status("Qualification 35", "Now queuing")
    await server.poll()

    clock.now = event.end_date + timedelta(days=days_after_end)
    await server.run_jobs()

    assert [await server.count_rows(model) for model in (Device, RecordedAlert, Event)] == expected_counts
