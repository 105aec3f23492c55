import type { Rect, Size } from '@/domain/journey';

import type { SceneSnapshot } from '../sceneSnapshot';
import type { EmptySnapshot, JourneySnapshot, WidgetSnapshot } from '../snapshot';
import { createBadge, createScrim } from './fillLayers';
import { OVER_ART } from './palette';
import { createSceneLayer } from './sceneLayer';
import { createTextLayer, createTextRow, type TextStyle } from './textLayer';
import { type Layers, mergeLayers, type TextLayer } from './widgetLayout';

// A poster is a scene that fills the widget, with a caption on a scrim at the bottom.

const MARGIN = 14;
const CAPTION_HEIGHT = 52;
const NARROW_MARGIN = 9;
/** Only Android's widgets can be narrower or shorter than these. */
const MIN_REGULAR_WIDTH = 148;
/** In a shorter widget a badge would cover the avatar. */
const MIN_HEIGHT_FOR_BADGE = 148;
const DETAIL_STYLE: TextStyle = { font: 'semibold', fontSize: 12, color: OVER_ART.text };
const TITLE_STYLE: TextStyle = { font: 'title', fontSize: 17, color: OVER_ART.text };
const PERCENT_STYLE: TextStyle = { font: 'title', fontSize: 21, color: OVER_ART.text };
const BANNER_STYLE: TextStyle = { font: 'bold', fontSize: 12.5, color: OVER_ART.caution };

/** What a widget says besides its journeys. `staleText` is null on the day of the last read. */
export type Notices = Pick<WidgetSnapshot, 'accessBanner'> & { staleText: string | null };

type Poster = {
  scene: SceneSnapshot;
  caption: TextLayer[];
  badgeText: string | null;
  link: string;
  labelParts: (string | null)[];
};

/** `top` is measured from the top of the caption. */
function getCaptionLine(size: Size, top: number, height: number): Rect {
  const y = size.height - CAPTION_HEIGHT + top;
  const margin = size.width < MIN_REGULAR_WIDTH ? NARROW_MARGIN : MARGIN;
  return { x: margin, y, width: size.width - 2 * margin, height };
}

function createBannerText(text: string, size: Size): TextLayer {
  const wrapping = size.width < MIN_REGULAR_WIDTH ? { maxLines: 3, fontSize: 11 } : { maxLines: 2 };
  return createTextLayer(text, getCaptionLine(size, 0, 44), { ...BANNER_STYLE, ...wrapping });
}

function createPoster(size: Size, poster: Poster): Layers {
  const frame = { x: 0, y: 0, ...size };
  const avatarY = Math.min(size.height - CAPTION_HEIGHT - 22, size.height * 0.62);
  const accessibilityLabel = poster.labelParts.filter(Boolean).join('. ');
  return mergeLayers([
    {
      scenes: [createSceneLayer(poster.scene, frame, { cornerRadius: 0, avatarY })],
      fills: [createScrim(size, CAPTION_HEIGHT)],
      texts: poster.caption,
      links: [{ frame, link: poster.link, accessibilityLabel }],
    },
    createBadge(poster.badgeText, size.width),
  ]);
}

export function createEmptyPoster(empty: EmptySnapshot, size: Size, notices: Notices): Layers {
  const { accessBanner } = notices;
  const caption = accessBanner
    ? [createBannerText(accessBanner.text, size)]
    : [
        createTextLayer(empty.title, getCaptionLine(size, 0, 24), TITLE_STYLE),
        createTextLayer(empty.action, getCaptionLine(size, 23, 17), DETAIL_STYLE),
      ];
  return createPoster(size, {
    scene: empty.scene,
    caption,
    badgeText: null,
    link: (accessBanner ?? empty).link,
    labelParts: accessBanner ? [accessBanner.text] : [empty.title, empty.action],
  });
}

export function createSmallPoster(journey: JourneySnapshot, size: Size, notices: Notices): Layers {
  const { accessBanner, staleText } = notices;
  const nameStyle: TextStyle = { ...TITLE_STYLE, fontSize: 15 };
  const hasRoomForBadge = size.height >= MIN_HEIGHT_FOR_BADGE;
  const badgeText = accessBanner ? journey.percentText : (journey.statusText ?? staleText);
  const heading = hasRoomForBadge ? journey.stageName : (badgeText ?? journey.stageName);
  const detail = size.width < MIN_REGULAR_WIDTH ? journey.distanceText : journey.remainingText;
  const caption = accessBanner
    ? [createBannerText(accessBanner.text, size)]
    : [
        createTextLayer(heading, getCaptionLine(size, 0, 20), nameStyle),
        ...createTextRow(
          getCaptionLine(size, 20, 22),
          [detail, DETAIL_STYLE],
          [journey.percentText, { ...PERCENT_STYLE, fontSize: 17 }],
        ),
      ];
  return createPoster(size, {
    scene: journey.scene,
    caption,
    badgeText: hasRoomForBadge ? badgeText : null,
    link: (accessBanner ?? journey).link,
    labelParts: [accessBanner?.text ?? staleText, journey.accessibilityLabel],
  });
}

export function createMediumPoster(journey: JourneySnapshot, size: Size, notices: Notices): Layers {
  const { accessBanner, staleText } = notices;
  const hasRoomForSight = size.height >= MIN_HEIGHT_FOR_BADGE;
  const detailLine = getCaptionLine(size, 24, 17);
  const details = [journey.stageText, journey.stageName, journey.remainingText].join(' · ');
  return createPoster(size, {
    scene: journey.scene,
    caption: [
      ...createTextRow(
        getCaptionLine(size, 0, 26),
        [journey.title, TITLE_STYLE],
        [journey.percentText, PERCENT_STYLE],
      ),
      accessBanner
        ? createTextLayer(accessBanner.text, detailLine, BANNER_STYLE)
        : createTextLayer(details, detailLine, DETAIL_STYLE),
    ],
    badgeText: journey.statusText ?? staleText ?? (hasRoomForSight ? journey.sightText : null),
    link: (accessBanner ?? journey).link,
    labelParts: [accessBanner?.text ?? staleText, journey.accessibilityLabel, journey.sightText],
  });
}
