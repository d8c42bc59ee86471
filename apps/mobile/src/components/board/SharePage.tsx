import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { SvgLabel } from "@/components/common/SvgLabel";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useServices } from "@/services/services";
import { COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/tokens";
import { listUsedPhases, PHASE_LABELS } from "@/utilities/board/board";
import { getBoardLabel } from "@/utilities/board/boardSelection";
import { getContentBounds } from "@/utilities/board/fieldView";
import { formatList } from "@/utilities/text";

import { PhasePicture } from "./PhasePicture";

const IMAGE_WIDTH_PX = 1800;
// Lengths are in field inches.
const PADDING = 14;
const HEADING_HEIGHT = 44;
const HEADING_FONT_SIZE = 19;

/** Previews and shares every phase that is in use, one below the other, or else the open phase. */
export function SharePage({ editor, isFlipped }: { editor: BoardEditor; isFlipped: boolean }): ReactNode {
  const services = useServices();
  const svgRef = useRef<Svg>(null);
  const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");
  const usedPhases = listUsedPhases(editor.board);
  const phases = usedPhases.length > 0 ? usedPhases : [editor.phase];
  const label = getBoardLabel(editor.match);
  const fieldView = { width: editor.field.width, height: editor.field.height, rotation: isFlipped ? 180 : 0 };
  const bounds = getContentBounds(fieldView);
  const panelHeight = HEADING_HEIGHT + bounds.height;
  const width = bounds.width + 2 * PADDING;
  const height = phases.length * panelHeight + PADDING;

  async function shareImage(svg: Svg): Promise<void> {
    const sizePx = { width: IMAGE_WIDTH_PX, height: Math.round((IMAGE_WIDTH_PX * height) / width) };
    const content = await services.board.capturePng(svg, sizePx);
    const name = `${editor.match?.id ?? "free"}-board.png`;
    await services.files.shareFile({ name, mimeType: "image/png", content });
  }

  function startSharing(): void {
    if (!svgRef.current) return;
    setStatus("sharing");
    shareImage(svgRef.current).then(
      () => setStatus("idle"),
      () => setStatus("failed")
    );
  }

  return (
    <>
      {status === "failed" && <Banner icon={TriangleAlert} message="Couldn't share the image. Try again." />}
      <Button label="Share" icon={Share} disabled={status === "sharing"} onPress={startSharing} />
      <View
        accessible
        role="img"
        aria-label={`${label}: ${formatList(phases.map((phase) => PHASE_LABELS[phase]))}`}
        style={[styles.preview, { aspectRatio: width / height }]}
      >
        <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Rect width={width} height={height} fill={COLORS.dark.surface} />
          {phases.map((phase, index) => {
            const heading = { y: HEADING_HEIGHT / 2, fontSize: HEADING_FONT_SIZE };
            return (
              <G key={phase} transform={`translate(${PADDING} ${index * panelHeight})`}>
                <SvgLabel
                  {...heading}
                  x={0}
                  anchor="start"
                  text={PHASE_LABELS[phase]}
                  color={COLORS.dark.accentText}
                />
                <SvgLabel {...heading} x={bounds.width} anchor="end" text={label} color={COLORS.dark.text} />
                <G transform={`translate(${-bounds.x} ${HEADING_HEIGHT - bounds.y})`}>
                  <PhasePicture editor={editor} phase={phase} fieldView={fieldView} />
                </G>
              </G>
            );
          })}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: "100%", overflow: "hidden", borderRadius: RADIUS.md } });
