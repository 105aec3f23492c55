import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';
import { svgPathProperties } from 'svg-path-properties';

import type { JourneyMap, Point, Rect } from '@/domain/journey';
import { AVATAR_SIZE, getLabelFrame, LABEL, SCENE_WIDTH } from '@/domain/sceneLayout';

import { hasOverlap, samplePath } from '../kit/geometry';

const MAX_LINE_COUNT = 2;
const MAX_TEXT_WIDTH = LABEL.maxWidth - 2 * LABEL.paddingX;

export const LABEL_FONT_PATH = `${__dirname}/../../assets/fonts/Figtree-Bold.ttf`;
const font = create(readFileSync(LABEL_FONT_PATH)) as Font;

export type Label = { name: string; lines: string[]; point: Point; frame: Rect };

function measureText(text: string): number {
  return (font.layout(text).advanceWidth / font.unitsPerEm) * LABEL.fontSize;
}

function wrapText(text: string): string[] {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const extended = `${lines[lines.length - 1]} ${word}`;
    if (measureText(extended) <= MAX_TEXT_WIDTH) lines[lines.length - 1] = extended;
    else lines.push(word);
  }
  return lines;
}

/** Returns the label of each milestone. Text that wraps fills `LABEL.maxWidth`, as it does in Yoga. */
export function layOutLabels(map: JourneyMap, names: string[]): Label[] {
  const road = new svgPathProperties(map.pathSvg);
  return map.milestones.map(({ pathEnd, labelSide }, index) => {
    const name = names[index];
    const lines = wrapText(name);
    const point = road.getPointAtLength(road.getTotalLength() * pathEnd);
    const size = {
      width: Math.min(measureText(name), MAX_TEXT_WIDTH) + 2 * LABEL.paddingX,
      height: lines.length * LABEL.lineHeight + 2 * LABEL.paddingY,
    };
    return { name, lines, point, frame: getLabelFrame(point, labelSide, size) };
  });
}

/** Returns one message for each label that overflows, leaves the scene or is overlapped. */
export function findLabelViolations(map: JourneyMap, names: string[]): string[] {
  const labels = layOutLabels(map, names);
  const road = samplePath(map.pathSvg, 1);
  return labels.flatMap(({ name, lines, frame }, index) => {
    const violations: string[] = [];
    if (lines.length > MAX_LINE_COUNT || lines.some((line) => measureText(line) > MAX_TEXT_WIDTH)) {
      violations.push(`does not fit in ${MAX_LINE_COUNT} lines`);
    }
    if (
      frame.x < 0 ||
      frame.x + frame.width > SCENE_WIDTH ||
      frame.y < 0 ||
      frame.y + frame.height > map.sceneHeight
    ) {
      violations.push(
        `leaves the scene (x ${Math.round(frame.x)}, width ${Math.round(frame.width)})`,
      );
    }
    const overlapped = labels.slice(index + 1).find((other) => hasOverlap(frame, other.frame));
    if (overlapped) violations.push(`overlaps label "${overlapped.name}"`);
    const collision = road.find(([x, y]) =>
      hasOverlap(frame, {
        x: x - AVATAR_SIZE.width / 2,
        y: y - AVATAR_SIZE.height,
        ...AVATAR_SIZE,
      }),
    );
    if (collision)
      violations.push(`intersects the avatar at (${collision.map(Math.round).join(', ')})`);
    return violations.map((violation) => `Label ${index} "${name}" ${violation}`);
  });
}
