import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/theme/tokens";
import type { Inspection } from "@/utilities/pits/pitTeams";
import { formatInspection } from "@/utilities/pits/pitText";

export function InspectionLine({ inspection }: { inspection: Inspection }): ReactNode {
  const color = inspection.inspectionPassed ? "successText" : "textSecondary";
  return (
    <View style={styles.line}>
      <Icon icon={inspection.inspectionPassed ? CircleCheck : CircleDashed} size="sm" color={color} />
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {formatInspection(inspection) ?? "Inspection not tracked"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1 }
});
