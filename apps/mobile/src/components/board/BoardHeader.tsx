import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FlipHorizontal2 from "lucide-react-native/icons/flip-horizontal-2";
import FlipVertical2 from "lucide-react-native/icons/flip-vertical-2";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Touchable } from "@/components/common/Touchable";
import { StatusChip } from "@/components/schedule/StatusChip";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useBoardLayout } from "@/hooks/board/useBoardLayout";
import { useQueueSummary } from "@/hooks/schedule/useQueueSummary";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { PHASE_LABELS, PHASES } from "@/utilities/board/board";
import { getBoardLabel } from "@/utilities/board/boardSelection";

import { BoardCountdown } from "./BoardCountdown";
import type { SheetPage } from "./BoardSheet";

const PHASE_OPTIONS = PHASES.map((phase) => ({ value: phase, label: PHASE_LABELS[phase] }));

interface BoardHeaderProps {
  editor: BoardEditor;
  onFlip: () => void;
  onOpenPage: (page: SheetPage) => void;
}

export function BoardHeader({ editor, onFlip, onOpenPage }: BoardHeaderProps): ReactNode {
  const styles = useStyles();
  const { isPortrait, isTablet } = useBoardLayout();
  const summary = useQueueSummary();
  const { match } = editor;
  const label = getBoardLabel(match);

  const viewControls = (
    <>
      <SegmentedControl
        label="Match phase"
        options={PHASE_OPTIONS}
        value={editor.phase}
        onChange={editor.selectPhase}
        style={isPortrait && styles.fill}
      />
      <IconButton
        icon={isPortrait ? FlipHorizontal2 : FlipVertical2}
        label="Flip the field"
        shape="square"
        onPress={onFlip}
      />
    </>
  );

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}, choose a match`}
          onPress={() => onOpenPage({ kind: "matches" })}
          style={styles.picker}
        >
          <AppText variant="action" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.pickerLabel}>
            {isTablet || !match ? label : match.shortLabel}
          </AppText>
          <Icon icon={ChevronDown} />
        </Touchable>
        {isTablet && match && <StatusChip status={match.status} />}
        <View style={[styles.fill, styles.countdown]}>
          {summary?.kind === "match" && <BoardCountdown summary={summary} openMatchId={match?.id} />}
        </View>
        {!isPortrait && viewControls}
        {isTablet && (
          <IconButton
            icon={Share}
            label="Share as an image"
            shape="square"
            onPress={() => onOpenPage({ kind: "share" })}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label="More"
          shape="square"
          onPress={() => onOpenPage({ kind: "menu" })}
        />
      </View>
      {isPortrait && <View style={styles.row}>{viewControls}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
  countdown: { paddingLeft: SPACING.xs },
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "50%",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  pickerLabel: { flexShrink: 1 }
}));
