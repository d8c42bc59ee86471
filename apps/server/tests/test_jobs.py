import asyncio

from queueside.jobs import run_background_jobs


async def test_shutdown_waits_for_a_running_job(server, monkeypatch, caplog):
    steps = []
    has_started = asyncio.Event()

    async def run_slow_job():
        has_started.set()
        async with server.services.sessions() as session:
            await session.connection()
        steps.append("job finished")

    monkeypatch.setattr(server.services.events, "update_end_dates", run_slow_job)

    async with run_background_jobs(server.services):
        await has_started.wait()
        steps.append("shutdown began")

    assert (steps, caplog.text) == (["shutdown began", "job finished"], "")
