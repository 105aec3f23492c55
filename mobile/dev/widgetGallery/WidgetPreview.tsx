import { journeyImages } from '@/assets/journeys';
import Picture from '@/components/ui/Picture';
import type { ColorScheme } from '@/constants/theme';
import type { Point, Rect, Size } from '@/domain/journey';
import { WIDGET_CORNER_RADIUS, type WidgetLayout } from '@/widgets/layout/widgetLayout';
import { buildOverlaySvg } from '@/widgets/overlaySvg';
import { type JSX, useId } from 'react';
import { Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

type FrameStyle = Size & { position: 'absolute'; left: number; top: number };

function getFrameStyle({ x, y, width, height }: Rect, origin: Point = { x: 0, y: 0 }): FrameStyle {
  return { position: 'absolute', left: x - origin.x, top: y - origin.y, width, height };
}

type Props = { layout: WidgetLayout; scheme: ColorScheme };

/** Draws the layout that the Android and iOS widgets draw, with ordinary views. */
export default function WidgetPreview({ layout, scheme }: Props): JSX.Element {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <View
      accessible
      role="img"
      aria-label={layout.links.map(({ accessibilityLabel }) => accessibilityLabel).join('. ')}
      style={{
        ...layout.size,
        backgroundColor: layout.background[scheme],
        borderRadius: WIDGET_CORNER_RADIUS,
        overflow: 'hidden',
      }}
    >
      {layout.scenes.map(({ frame, cornerRadius, tiles }, index) => (
        <View
          key={index}
          style={[getFrameStyle(frame), { borderRadius: cornerRadius, overflow: 'hidden' }]}
        >
          {tiles.map((tile) => (
            <Picture
              key={tile.index}
              alt=""
              source={journeyImages[tile.journeyId].tiles[tile.index]}
              contentFit="fill"
              style={getFrameStyle(tile.frame, frame)}
            />
          ))}
        </View>
      ))}
      <View style={getFrameStyle({ x: 0, y: 0, ...layout.size })}>
        <SvgXml xml={buildOverlaySvg(layout, scheme, idPrefix)} />
      </View>
      {layout.texts.map(({ frame, text, fontName, fontSize, color, align, maxLines }, index) => (
        <View key={index} style={[getFrameStyle(frame), { justifyContent: 'center' }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={maxLines}
            style={{ fontFamily: fontName, fontSize, color: color[scheme], textAlign: align }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
