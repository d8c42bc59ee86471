import { useState } from "react";

import { INK_COLORS } from "@/components/board/boardColors";
import type { StrokeTool, Tool } from "@/utilities/board/board";

export interface DrawingTools {
  tool: Tool;
  color: string;
  selectTool: (tool: Tool) => void;
  /** Also leaves the eraser. */
  selectColor: (color: string) => void;
  /** Switches between the eraser and the tool that was in use before it. */
  toggleEraser: () => void;
}

export function useDrawingTools(): DrawingTools {
  const [strokeTool, setStrokeTool] = useState<StrokeTool>("pen");
  const [isErasing, setIsErasing] = useState(false);
  const [color, setColor] = useState<string>(INK_COLORS[0].value);
  return {
    tool: isErasing ? "eraser" : strokeTool,
    color,
    selectTool(tool) {
      setIsErasing(tool === "eraser");
      if (tool !== "eraser") setStrokeTool(tool);
    },
    selectColor(newColor) {
      setColor(newColor);
      setIsErasing(false);
    },
    toggleEraser: () => setIsErasing((wasErasing) => !wasErasing)
  };
}
