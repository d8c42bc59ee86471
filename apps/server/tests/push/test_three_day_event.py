"""A seeded three-day event with skipped stages, reversals and restarts.

The expected alerts are worked out from the script of the event, without the product's rules.
"""

import random
from dataclasses import dataclass, field
from datetime import timedelta

from dev.nexus_stand_in import build_match
from tests.support.factories import START_TIME, build_announcement

MATCHES_PER_DAY = 8
MATCH_CYCLE = timedelta(minutes=8)
TEAMS = range(101, 119)
ALERT_TYPES = ["calledToQueue", "onField", "lunch", "allianceSelection", "announcements"]
STAGE_PATHS = [
    ["Now queuing", "On deck", "On field"],
    ["On deck", "On field"],
    ["On field"],
    ["Now queuing", "Queuing soon", "Now queuing", "On field"],
    ["Now queuing", "On field", "On deck", "On field"],
]


@dataclass
class Phone:
    name: str
    followed: list[int]
    muted: list[int]
    enabled: list[str]
    expected_alerts: list = field(default_factory=list)

    def expect_event_alert(self, alert_type, item_id):
        if alert_type in self.enabled:
            self.expected_alerts.append((alert_type, item_id, []))

    def expect_match_alerts(self, match, stages):
        match_teams = {int(team) for team in match["redTeams"] + match["blueTeams"]}
        teams = sorted(match_teams & set(self.followed) - set(self.muted))
        alert_types = [name for name in ("calledToQueue", "onField") if name in self.enabled and teams]
        if stages == ["On field"]:
            alert_types = alert_types[-1:]
        self.expected_alerts += [(name, get_match_id(match), teams) for name in alert_types]


def get_match_id(match):
    return match["label"].lower().replace(" ", "-")


def create_phone(name, generator):
    followed = generator.sample(TEAMS, generator.randint(1, 5))
    return Phone(name, followed, followed[3:], generator.sample(ALERT_TYPES, generator.randint(2, 5)))


def build_day(day_index, generator):
    """Return the day's matches, each with its start time. Lunch follows the fourth."""
    day = []
    for index in range(MATCHES_PER_DAY):
        start_time = START_TIME + timedelta(days=day_index, hours=1 if index < 4 else 2) + index * MATCH_CYCLE
        teams = [str(team) for team in generator.sample(TEAMS, 6)]
        label = f"Qualification {day_index * MATCHES_PER_DAY + index + 1}"
        day.append((build_match(label, start_time, redTeams=teams[:3], blueTeams=teams[3:]), start_time))
    day[3][0]["breakAfter"] = "Lunch"
    day[-1][0]["breakAfter"] = "Alliance selection" if day_index == 2 else "End of day"
    return day


async def test_each_device_gets_exactly_the_expected_alerts(create_server, event, gateway, clock):
    generator = random.Random(2027)
    timeline = [entry for day_index in range(3) for entry in build_day(day_index, generator)]
    event.matches = [match for match, _ in timeline]
    event.end_date = START_TIME + timedelta(days=3)
    phones = [create_phone(f"phone-{index}", generator) for index in range(12)]
    server = await create_server()
    for phone in phones:
        await server.register(phone.name, phone.enabled, followed=phone.followed, mutedTeams=phone.muted)

    for index, (match, start_time) in enumerate(timeline):
        clock.now = start_time - timedelta(minutes=2)
        await server.run_jobs()
        stages = generator.choice(STAGE_PATHS)
        for stage in stages:
            if generator.random() < 0.08:
                await server.services.engine.dispose()
                server = await create_server()
            match["status"] = stage
            await server.poll()
        for phone in phones:
            phone.expect_match_alerts(match, stages)

        if index % 7 == 0:
            event.announcements = [build_announcement(f"notice-{index}", "Notice", clock())]
            await server.poll()
            for phone in phones:
                phone.expect_event_alert("announcements", f"notice-{index}")
        if break_type := {"Lunch": "lunch", "Alliance selection": "allianceSelection"}.get(
            match.get("breakAfter")
        ):
            await server.advance(minutes=10)
            for phone in phones:
                phone.expect_event_alert(break_type, f"break-after-{get_match_id(match)}")

    assert {alert[0] for phone in phones for alert in phone.expected_alerts} == set(ALERT_TYPES)
    for phone in phones:
        alerts = [(alert.type, alert.item_id, alert.teams) for alert in gateway.alerts[phone.name]]
        assert alerts == phone.expected_alerts, phone.name
