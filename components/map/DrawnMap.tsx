import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, tones } from '@/constants/theme';
import type { MapScene } from '@/domain/map/mapLayout';
import { drawPlan, type Shape } from '@/domain/map/mapPlan';
import { Circle, Path, Svg, Text } from './svg';

export interface MapProps extends MapScene {
  /** What the map shows, for screen readers. */
  description: string;
  /** How much of the map's bottom lies under something else. */
  coveredBottom?: number;
}

function draw({ tag, props }: Shape, index: number): ReactElement {
  if (tag === 'circle') return <Circle key={index} {...props} />;
  if (tag === 'path') return <Path key={index} {...props} />;
  return <Text key={index} {...props} fontFamily={fonts.semibold} fontSize={fontSizes.smallest} />;
}

/** Fills its parent with a to-scale plan, which needs no tiles, no key and no network. */
export function DrawnMap({ description, coveredBottom, ...scene }: MapProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.map}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          {drawPlan(scene, { ...size, coveredBottom }, { colors, tones }).map(draw)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapGround, overflow: 'hidden' },
});
