import { formatDistance } from '../common/format';
import { extentOf, layOutMap, type MapScene, type MapSite } from './mapLayout';

const GRID = 39;

interface Frame {
  width: number;
  height: number;
  /** How much of the map's bottom lies under something else. */
  coveredBottom?: number;
}

interface Palette {
  colors: Record<'brand' | 'card' | 'mapGrid' | 'secondaryText', string>;
  tones: Record<MapSite['tone'] | 'info', { mark: string; text: string }>;
}

interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

type Anchor = 'start' | 'middle' | 'end';

/** An SVG element. The app and the console each draw these with their own SVG. */
export type Shape =
  | { tag: 'circle'; props: Paint & { cx: number; cy: number; r: number } }
  | { tag: 'path'; props: Paint & { d: string } }
  | { tag: 'text'; props: Paint & { x: number; y: number; textAnchor: Anchor; children: string } };

const circle = (centre: { cx: number; cy: number }, r: number, paint: Paint): Shape => ({
  tag: 'circle',
  props: { ...centre, r, ...paint },
});
const line = (d: string, stroke: string, more?: Partial<Paint>): Shape => ({
  tag: 'path',
  props: { d, fill: 'none', stroke, ...more },
});
const text = (children: string, x: number, y: number, textAnchor: Anchor, fill: string): Shape => ({
  tag: 'text',
  props: { children, x, y, textAnchor, fill },
});

function gridLines({ width, height }: Frame): string {
  const steps = (length: number): number[] => Array.from({ length: length / GRID }, (_, i) => (i + 1) * GRID);
  return [...steps(width).map((x) => `M${x} 0V${height}`), ...steps(height).map((y) => `M0 ${y}H${width}`)].join('');
}

/** A to-scale plan with north up, from the bottom layer to the top. It needs no tiles, no key and no network. */
export function drawPlan(scene: MapScene, frame: Frame, { colors, tones }: Palette): Shape[] {
  const grid = line(gridLines(frame), colors.mapGrid);
  const extent = extentOf(scene);
  if (!extent) return [grid];

  const { scale, place, barM } = layOutMap(extent, frame.width, frame.height - (frame.coveredBottom ?? 0));
  const pin = (fill: string): Paint => ({ fill, stroke: colors.card, strokeWidth: 3 });

  return [
    grid,
    ...scene.sites.map((site) => {
      const { mark } = tones[site.tone];
      return circle(place(site), site.radiusM * scale, { fill: mark, fillOpacity: 0.14, stroke: mark, strokeWidth: 2 });
    }),
    ...scene.positions.flatMap((position) => {
      if (!position.site) return [];
      const [from, to] = [place(position), place(position.site)];
      return line(`M${from.cx} ${from.cy}L${to.cx} ${to.cy}`, colors.secondaryText, { strokeDasharray: '4 4' });
    }),
    ...scene.sites.flatMap((site) => {
      const [at, radius] = [place(site), site.radiusM * scale];
      const below = radius < 60 ? Math.max(radius, 9) + 16 : 26;
      return [circle(at, 8, pin(colors.brand)), text(site.name, at.cx, at.cy + below, 'middle', colors.brand)];
    }),
    ...scene.positions.flatMap((position, index) => {
      const at = place(position);
      // An In and its Out often share a spot, so their labels go to opposite sides.
      const [aside, anchor] = index % 2 ? ([20, 'start'] as const) : ([-20, 'end'] as const);
      return [
        circle(at, 16, { fill: tones.info.mark, fillOpacity: 0.22 }),
        circle(at, 7, pin(tones.info.mark)),
        text(position.label ?? '', at.cx + aside, at.cy + 4, anchor, tones.info.text),
      ];
    }),
    line(`M20 28v6h${barM * scale}v-6`, colors.secondaryText, { strokeWidth: 2 }),
    text(formatDistance(barM), 24, 26, 'start', colors.secondaryText),
  ];
}
