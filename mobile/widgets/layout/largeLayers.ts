import type { Rect, Size } from '@/domain/journey';

import type { JourneySnapshot } from '../snapshot';
import { createBadge, createStageBar } from './fillLayers';
import type { Palette } from './palette';
import type { Notices } from './posterLayers';
import { createSceneLayer } from './sceneLayer';
import { createTextLayer, createTextRow, type TextStyle } from './textLayer';
import { type Layers, mergeLayers } from './widgetLayout';

const MARGIN = 13;
const ROW_GAP = 11;
const MAX_THUMBNAIL_WIDTH = 112;
const SUMMARY_HEIGHT = 70;
const FOOTER_HEIGHT = 22;

/** A journey's title, percentage, stage and bar, in `SUMMARY_HEIGHT` below `origin`. */
function createSummary(
  journey: JourneySnapshot,
  origin: Omit<Rect, 'height'>,
  titleSize: number,
  palette: Palette,
): Partial<Layers> {
  const getLine = (top: number, height: number): Rect => ({ ...origin, y: origin.y + top, height });
  const detailStyle: TextStyle = { font: 'regular', fontSize: 12, color: palette('muted') };
  const stage = `${journey.stageText} · ${journey.stageName}`;
  return {
    texts: [
      createTextLayer(journey.title, getLine(-2, 26), {
        font: 'title',
        fontSize: titleSize,
        color: palette('text'),
      }),
      createTextLayer(stage, getLine(23, 17), detailStyle),
      ...createTextRow(
        getLine(53, 18),
        [journey.statusText ?? journey.remainingText, detailStyle],
        [journey.percentText, { font: 'bold', fontSize: 14, color: palette('accent') }],
      ),
    ],
    fills: createStageBar(journey.stageFractions, getLine(44, 6), palette),
  };
}

/** The only journey: its scene above its summary. */
function createFeature(journey: JourneySnapshot, size: Size, palette: Palette): Layers {
  const margin = MARGIN + 3;
  const { accessibilityLabel, link, sightText } = journey;
  const frame = {
    x: 0,
    y: 0,
    width: size.width,
    height: size.height - SUMMARY_HEIGHT - 2 * MARGIN,
  };
  const origin = { x: margin, y: frame.height + MARGIN, width: size.width - 2 * margin };
  const avatarY = frame.height * 0.66;
  return mergeLayers([
    {
      scenes: [createSceneLayer(journey.scene, frame, { cornerRadius: 0, avatarY })],
      links: [
        {
          frame: { x: 0, y: 0, ...size },
          link,
          accessibilityLabel: [accessibilityLabel, sightText].filter(Boolean).join('. '),
        },
      ],
    },
    createBadge(sightText, size.width),
    createSummary(journey, origin, 19, palette),
  ]);
}

function createRow(journey: JourneySnapshot, frame: Rect, palette: Palette): Layers {
  const thumbnail = { ...frame, width: Math.min(frame.width / 3, MAX_THUMBNAIL_WIDTH) };
  const avatarY = frame.height / 2 + 18;
  const origin = {
    x: frame.x + thumbnail.width + 12,
    y: frame.y + (frame.height - SUMMARY_HEIGHT) / 2,
    width: frame.width - thumbnail.width - 14,
  };
  return mergeLayers([
    {
      scenes: [createSceneLayer(journey.scene, thumbnail, { cornerRadius: 14, avatarY })],
      links: [{ frame, link: journey.link, accessibilityLabel: journey.accessibilityLabel }],
    },
    createSummary(journey, origin, 16, palette),
  ]);
}

function createRows(journeys: JourneySnapshot[], size: Size, palette: Palette): Layers {
  const pitch = (size.height - 2 * MARGIN + ROW_GAP) / journeys.length;
  const rowSize = { width: size.width - 2 * MARGIN, height: pitch - ROW_GAP };
  return mergeLayers(
    journeys.map((journey, index) =>
      createRow(journey, { x: MARGIN, y: MARGIN + index * pitch, ...rowSize }, palette),
    ),
  );
}

export function createLargeLayers(
  journeys: JourneySnapshot[],
  size: Size,
  { accessBanner, staleText }: Notices,
  palette: Palette,
): Layers {
  const footerText = accessBanner?.text ?? staleText;
  const bodySize = { ...size, height: size.height - (footerText ? FOOTER_HEIGHT : 0) };
  const body =
    journeys.length === 1
      ? createFeature(journeys[0], bodySize, palette)
      : createRows(journeys, bodySize, palette);
  if (!footerText) {
    return body;
  }

  const frame = {
    x: MARGIN,
    y: bodySize.height - 8,
    width: size.width - 2 * MARGIN,
    height: FOOTER_HEIGHT,
  };
  const color = palette(accessBanner ? 'caution' : 'muted');
  const style: TextStyle = { font: 'semibold', fontSize: 12, color, align: 'center' };
  const link = (accessBanner ?? journeys[0]).link;
  return mergeLayers([
    body,
    {
      texts: [createTextLayer(footerText, frame, style)],
      links: [{ frame, link, accessibilityLabel: footerText }],
    },
  ]);
}
