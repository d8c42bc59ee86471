import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { ViewportSvg } from "@/components/viewport/ViewportSvg";
import type { LiveInput } from "@/hooks/board/useBoardGestures";
import type { DrawingTools } from "@/hooks/board/useDrawingTools";
import { useMergedStrokes } from "@/hooks/board/useMergedStrokes";
import type { Viewport } from "@/hooks/viewport/useViewport";
import type { Stroke } from "@/utilities/board/board";
import { type FieldView, getFieldTransform } from "@/utilities/board/fieldView";

import { DraftStroke } from "./DraftStroke";
import { FieldDrawing } from "./FieldDrawing";
import { StrokePaths } from "./StrokePaths";

interface StrokeLayersProps {
  fieldId: string;
  fieldView: FieldView;
  strokes: Stroke[];
  tools: DrawingTools;
  liveInput: LiveInput;
  viewport: Viewport;
}

/** A change to an SVG layer redraws all of it, so the draft and the latest strokes have one of their own. */
export function StrokeLayers({
  fieldId,
  fieldView,
  strokes,
  tools,
  liveInput,
  viewport
}: StrokeLayersProps): ReactNode {
  const mergedStrokes = useMergedStrokes(strokes, liveInput.input);
  const fieldTransform = getFieldTransform(fieldView);
  return (
    <>
      <ViewportSvg viewport={viewport}>
        <FieldDrawing fieldId={fieldId} rotation={fieldView.rotation} />
        <G testID="merged-strokes" transform={fieldTransform}>
          <StrokePaths strokes={mergedStrokes} />
        </G>
      </ViewportSvg>
      <ViewportSvg viewport={viewport}>
        <G transform={fieldTransform}>
          <StrokePaths strokes={strokes.slice(mergedStrokes.length)} />
          <DraftStroke {...liveInput} tool={tools.tool} color={tools.color} />
        </G>
      </ViewportSvg>
    </>
  );
}
