import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import Eraser from "lucide-react-native/icons/eraser";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import Palette from "lucide-react-native/icons/palette";
import Pen from "lucide-react-native/icons/pen";
import Redo2 from "lucide-react-native/icons/redo-2";
import Square from "lucide-react-native/icons/square";
import Trash2 from "lucide-react-native/icons/trash-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ColorPicker } from "@/components/common/ColorPicker";
import { IconButton } from "@/components/common/IconButton";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useBoardLayout } from "@/hooks/board/useBoardLayout";
import type { DrawingTools } from "@/hooks/board/useDrawingTools";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { isLayerBlank, PHASE_LABELS, type Tool } from "@/utilities/board/board";

import { INK_COLORS } from "./boardColors";

const TOOL_OPTIONS: { tool: Tool; label: string; icon: LucideIcon }[] = [
  { tool: "pen", label: "Pen", icon: Pen },
  { tool: "arrow", label: "Arrow", icon: MoveUpRight },
  { tool: "circle", label: "Circle", icon: Circle },
  { tool: "square", label: "Square", icon: Square },
  { tool: "eraser", label: "Eraser", icon: Eraser }
];

export function BoardToolbar({ editor, tools }: { editor: BoardEditor; tools: DrawingTools }): ReactNode {
  const { toolbar, isTablet } = useBoardLayout();
  // A phone has room for either the colors or the history buttons.
  const isCompact = !isTablet;
  const [isChoosingColor, setIsChoosingColor] = useState(false);
  const showsColors = !isCompact || isChoosingColor;
  const groupStyle = toolbar === "row" ? styles.rowGroup : styles.columnGroup;
  const { phase } = editor;

  function selectColor(color: string): void {
    tools.selectColor(color);
    setIsChoosingColor(false);
  }

  return (
    <ScrollView
      style={styles.frame}
      contentContainerStyle={[styles.toolbar, styles[toolbar]]}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      <View role="radiogroup" aria-label="Tool" style={groupStyle}>
        {TOOL_OPTIONS.map(({ tool, label, icon }) => (
          <IconButton
            key={tool}
            icon={icon}
            label={label}
            shape="square"
            isSelected={tool === tools.tool}
            onPress={() => tools.selectTool(tool)}
          />
        ))}
      </View>
      {showsColors && (
        <View style={toolbar !== "row" && styles.colorColumn}>
          <ColorPicker label="Color" options={INK_COLORS} value={tools.color} onChange={selectColor} />
        </View>
      )}
      {!(isCompact && isChoosingColor) && (
        <View style={groupStyle}>
          {isCompact && (
            <IconButton
              icon={Palette}
              iconFill={tools.color}
              label={`Color, ${INK_COLORS.find(({ value }) => value === tools.color)?.name ?? ""}`}
              shape="square"
              onPress={() => setIsChoosingColor(true)}
            />
          )}
          <IconButton
            icon={Undo2}
            label="Undo"
            shape="square"
            disabled={!editor.canUndo}
            onPress={editor.undoLastEdit}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            shape="square"
            disabled={!editor.canRedo}
            onPress={editor.redoLastEdit}
          />
          <IconButton
            icon={Trash2}
            label={`Clear ${PHASE_LABELS[phase]}`}
            shape="square"
            disabled={isLayerBlank(editor.board.layers[phase])}
            onPress={() => editor.editBoard({ kind: "clearLayer", phase })}
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  toolbar: { flexGrow: 1 },
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.xxl },
  column: { justifyContent: "space-between", gap: SPACING.sm },
  columns: { flexDirection: "row", gap: SPACING.sm },
  rowGroup: { flexDirection: "row", gap: SPACING.sm },
  columnGroup: { gap: SPACING.xs },
  colorColumn: { width: TOUCH_TARGET.minimum }
});
