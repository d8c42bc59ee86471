import type { Size } from "@/utilities/viewport/viewport";

/** As a fraction of the font size. */
export const LINE_HEIGHT = 1.2;
/** The average advance of an Inter letter, as a fraction of the font size. SVG text cannot be measured. */
const LETTER_WIDTH = 0.58;
const MAX_FONT_SIZE = 24;
const MIN_FONT_SIZE = 10;

interface LabelLayout {
  lines: string[];
  fontSize: number;
}

function wrapParagraph(paragraph: string, maxLength: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(/\s+/).filter(Boolean)) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + 1 + word.length <= maxLength)
      lines.splice(-1, 1, `${lastLine} ${word}`);
    else lines.push(word);
  }
  return lines;
}

/** Wraps `text` at the largest font size at which it fits in `size`. At MIN_FONT_SIZE it may overflow. */
export function layOutLabel(text: string, size: Size): LabelLayout {
  for (let fontSize = MAX_FONT_SIZE; ; fontSize--) {
    const maxLength = size.width / (fontSize * LETTER_WIDTH);
    const lines = text.split("\n").flatMap((paragraph) => wrapParagraph(paragraph, maxLength));
    const isFitting =
      lines.every((line) => line.length <= maxLength) && lines.length * fontSize * LINE_HEIGHT <= size.height;
    if (isFitting || fontSize === MIN_FONT_SIZE) return { lines, fontSize };
  }
}

/** The equivalent of `angle`, from -90 to 90 degrees, at which a label is not upside down. */
export function getReadableAngle(angle: number): number {
  return angle - 180 * Math.round(angle / 180);
}
