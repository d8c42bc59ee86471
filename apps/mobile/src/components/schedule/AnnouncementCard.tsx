import Megaphone from "lucide-react-native/icons/megaphone";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Announcement } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { SPACING } from "@/theme/tokens";
import { joinDetails } from "@/utilities/text";
import { MINUTE_MS } from "@/utilities/time/duration";

const KINDS = {
  announcement: { icon: Megaphone, label: "Announcement", color: "accentText" },
  partsRequest: { icon: Wrench, label: "Parts request", color: "warningText" }
} as const;

export function AnnouncementCard({
  announcement,
  isNew
}: {
  announcement: Announcement;
  isNew: boolean;
}): ReactNode {
  const formatter = useTimeFormatter();
  const nowMs = useEventTime(MINUTE_MS);
  const { icon, label, color } = KINDS[announcement.kind];
  return (
    <Card padding="large">
      <View accessible style={styles.content}>
        <View style={styles.heading}>
          <Icon icon={icon} size="sm" color={color} />
          <AppText variant="overline" color={color} style={styles.kind}>
            {joinDetails([label, announcement.teamNumber?.toString()])}
          </AppText>
          {isNew && <Chip label="New" color="onBrightFill" fill="accentFill" />}
        </View>
        <AppText>{announcement.text}</AppText>
        <AppText variant="detail" color="textSecondary">
          {formatter.formatTimeWithDay(announcement.postedAt, nowMs)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  kind: { flex: 1 }
});
