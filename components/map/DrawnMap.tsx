import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, tones } from '@/constants/theme';
import { formatDistance } from '@/domain/format';
import { extentOf, layOutMap, type MapLayout, type MapScene } from '@/domain/mapLayout';

const GRID = 39;
const LABEL = { fontFamily: fonts.semibold, fontSize: fontSizes.smallest, textAnchor: 'middle' } as const;

export interface MapProps extends MapScene {
  /** What the map shows, for screen readers. */
  description: string;
  /** How much of the map's bottom lies under something else. */
  coveredBottom?: number;
}

interface Size {
  width: number;
  height: number;
}

/** A to-scale plan with north up. It needs no tiles, no key and no network. */
export function DrawnMap({ description, coveredBottom = 0, ...scene }: MapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const extent = extentOf(scene);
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
          <Path d={gridLines(size)} stroke={colors.mapGrid} />
          {extent && <Plan {...scene} {...layOutMap(extent, size.width, size.height - coveredBottom)} />}
        </Svg>
      )}
    </View>
  );
}

function gridLines({ width, height }: Size): string {
  const steps = (length: number): number[] => Array.from({ length: length / GRID }, (_, i) => (i + 1) * GRID);
  return [...steps(width).map((x) => `M${x} 0V${height}`), ...steps(height).map((y) => `M0 ${y}H${width}`)].join('');
}

function Plan({ sites, positions, scale, place, barM }: MapScene & MapLayout): ReactElement {
  return (
    <>
      {sites.map((site, index) => {
        const { mark } = tones[site.tone];
        return (
          <Circle
            key={index}
            {...place(site)}
            r={site.radiusM * scale}
            fill={mark}
            fillOpacity={0.14}
            stroke={mark}
            strokeWidth={2}
          />
        );
      })}
      {positions.map((position, index) => {
        if (!position.site) return null;
        const [from, to] = [place(position), place(position.site)];
        return (
          <Line
            key={index}
            x1={from.cx}
            y1={from.cy}
            x2={to.cx}
            y2={to.cy}
            stroke={colors.secondaryText}
            strokeDasharray="4 4"
          />
        );
      })}
      {sites.map((site, index) => {
        const { cx, cy } = place(site);
        const radius = site.radiusM * scale;
        return (
          <G key={index}>
            <Circle cx={cx} cy={cy} r={8} fill={colors.brand} stroke={colors.card} strokeWidth={3} />
            <Text x={cx} y={cy + (radius < 60 ? Math.max(radius, 9) + 16 : 26)} fill={colors.brand} {...LABEL}>
              {site.name}
            </Text>
          </G>
        );
      })}
      {positions.map((position, index) => {
        const { cx, cy } = place(position);
        return (
          <G key={index}>
            <Circle cx={cx} cy={cy} r={16} fill={tones.info.mark} fillOpacity={0.22} />
            <Circle cx={cx} cy={cy} r={7} fill={tones.info.mark} stroke={colors.card} strokeWidth={3} />
            {/* An In and its Out often share a spot, so their labels go to opposite sides. */}
            <Text
              x={cx + (index % 2 ? 20 : -20)}
              y={cy + 4}
              fill={tones.info.text}
              {...LABEL}
              textAnchor={index % 2 ? 'start' : 'end'}
            >
              {position.label}
            </Text>
          </G>
        );
      })}
      <Path d={`M20 28v6h${barM * scale}v-6`} fill="none" stroke={colors.secondaryText} strokeWidth={2} />
      <Text x={24} y={26} fill={colors.secondaryText} {...LABEL} fontFamily={fonts.regular} textAnchor="start">
        {formatDistance(barM)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.mapGround, overflow: 'hidden' },
});
