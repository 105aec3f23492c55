// The widget library calls components as plain functions, which the React Compiler would break.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { journeyImages } from '@/assets/journeys';
import type { ColorScheme } from '@/constants/theme';
import type { Point, Rect, Size } from '@/domain/journey';

import {
  type SceneLayer,
  type TextLayer,
  WIDGET_CORNER_RADIUS,
  type WidgetLayout,
} from '../layout/widgetLayout';
import { buildOverlaySvg } from '../overlaySvg';

type FrameStyle = Size & { marginLeft: number; marginTop: number };

/** An OverlapWidget positions its children by their margins, which may be negative. */
function getFrameStyle({ x, y, width, height }: Rect, origin: Point = { x: 0, y: 0 }): FrameStyle {
  return { marginLeft: x - origin.x, marginTop: y - origin.y, width, height };
}

function renderTiles({ frame, cornerRadius, tiles }: SceneLayer, key: number): JSX.Element {
  return (
    <OverlapWidget
      key={key}
      style={{ ...getFrameStyle(frame), borderRadius: cornerRadius, overflow: 'hidden' }}
    >
      {tiles.map((tile) => (
        <ImageWidget
          key={tile.index}
          image={journeyImages[tile.journeyId].tiles[tile.index]}
          imageWidth={tile.frame.width}
          imageHeight={tile.frame.height}
          resizeMode="stretch"
          style={getFrameStyle(tile.frame, frame)}
        />
      ))}
    </OverlapWidget>
  );
}

function renderText(layer: TextLayer, scheme: ColorScheme, key: number): JSX.Element {
  return (
    <FlexWidget key={key} style={{ ...getFrameStyle(layer.frame), justifyContent: 'center' }}>
      <TextWidget
        text={layer.text}
        maxLines={layer.maxLines}
        truncate="END"
        allowFontScaling={false}
        style={{
          width: 'match_parent',
          fontFamily: layer.fontName,
          fontSize: layer.fontSize,
          color: layer.color[scheme] as HexColor,
          textAlign: layer.align,
        }}
      />
    </FlexWidget>
  );
}

type Props = { layout: WidgetLayout; scheme: ColorScheme };

export default function JourneyWidget({ layout, scheme }: Props): JSX.Element {
  return (
    <OverlapWidget
      style={{
        ...layout.size,
        backgroundColor: layout.background[scheme] as HexColor,
        borderRadius: WIDGET_CORNER_RADIUS,
        overflow: 'hidden',
      }}
    >
      {layout.scenes.map(renderTiles)}
      <SvgWidget svg={buildOverlaySvg(layout, scheme)} style={layout.size} />
      {layout.texts.map((layer, index) => renderText(layer, scheme, index))}
      {layout.links.map(({ frame, link, accessibilityLabel }, index) => (
        <FlexWidget
          key={index}
          clickAction="OPEN_URI"
          clickActionData={{ uri: link }}
          accessibilityLabel={accessibilityLabel}
          style={{ ...getFrameStyle(frame), borderRadius: WIDGET_CORNER_RADIUS }}
        />
      ))}
    </OverlapWidget>
  );
}
