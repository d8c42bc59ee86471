import type { LucideIcon } from "lucide-react-native";
import FileDown from "lucide-react-native/icons/file-down";
import IdCard from "lucide-react-native/icons/id-card";
import Pencil from "lucide-react-native/icons/pencil";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/theme/tokens";
import type { CardSource } from "@/utilities/cards/cardSchema";
import { SOURCE_LABELS } from "@/utilities/cards/cardText";
import { joinDetails } from "@/utilities/text";

const SOURCE_ICONS: Record<CardSource, LucideIcon> = {
  own: IdCard,
  scanned: ScanLine,
  manual: Pencil,
  imported: FileDown
};

export function SourceLabel({ source, detail }: { source: CardSource; detail?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={SOURCE_ICONS[source]} size="sm" color="textSecondary" />
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {joinDetails([SOURCE_LABELS[source], detail])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1 }
});
