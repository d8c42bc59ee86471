import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { ListRow } from "@/components/common/ListRow";
import { SPACING } from "@/theme/tokens";

interface EventCardProps {
  name: string;
  detail: string;
  icon?: LucideIcon;
  isCurrent: boolean;
  onPress: () => void;
}

export function EventCard({ name, isCurrent, ...rowProps }: EventCardProps): ReactNode {
  return (
    <Card padding="none" isEmphasized={isCurrent} style={styles.card}>
      <ListRow
        {...rowProps}
        title={name}
        trailing={isCurrent ? <Chip label="Current" icon={Check} color="accentText" /> : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.lg } });
