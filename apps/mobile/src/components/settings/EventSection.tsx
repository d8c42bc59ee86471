import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";

import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { startDemo, stopDemo, useFollowing } from "@/stores/selectionStore";
import type { Following } from "@/utilities/teams/following";
import { formatCount, formatList } from "@/utilities/text";

const MAX_LISTED_TEAM_COUNT = 4;

function describeFollowing({ teams, primaryTeam }: Following): string {
  if (teams.length > MAX_LISTED_TEAM_COUNT) return formatCount(teams.length, "team");
  return (
    formatList(teams.map(({ number }) => (number === primaryTeam ? `${number} (my team)` : number))) ||
    "None yet"
  );
}

function restartDemo(): void {
  startDemo();
  router.navigate("/");
}

export function EventSection(): ReactNode {
  const event = useActiveEvent();
  const following = useFollowing();
  const isDemo = event?.isDemo === true;
  return (
    <Section title="Event">
      <ListRow
        icon={CalendarDays}
        title="Event"
        detail={event?.name ?? "None chosen"}
        onPress={() => router.push("/events")}
      />
      <ListRow
        icon={Star}
        title="Followed teams"
        detail={describeFollowing(following)}
        onPress={() => router.push("/followed-teams")}
      />
      <SwitchRow
        icon={FlaskConical}
        title="Demo event"
        detail="A made-up event. Your real event and teams are kept."
        value={isDemo}
        onChange={(isOn) => (isOn ? startDemo() : stopDemo())}
      />
      {isDemo && <ListRow icon={RotateCcw} title="Restart the demo" onPress={restartDemo} />}
    </Section>
  );
}
