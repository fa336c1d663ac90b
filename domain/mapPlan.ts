import { formatDistance } from './format';
import { offsetFrom, type Point } from './geo';
import { extentOf, type MapScene, type MapSite } from './mapScene';

const GRID = 39;
const MARGIN = 44;
const MAX_SCALE_BAR = 80;
/** Keeps a circle from filling the whole map. */
const MAX_POINTS_PER_METRE = 1.2;

export interface Frame {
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

const circle = ({ x, y }: { x: number; y: number }, r: number, paint: Paint): Shape => ({
  tag: 'circle',
  props: { cx: x, cy: y, r, ...paint },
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

/** The largest of 1, 2, 5, 10, 20, 50… that is no more than `limit`. */
function roundLength(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return ([5, 2].find((step) => step * magnitude <= limit) ?? 1) * magnitude;
}

/** A to-scale plan with north up, from the bottom layer to the top. It needs no tiles, no key and no network. */
export function drawPlan(scene: MapScene, frame: Frame, { colors, tones }: Palette): Shape[] {
  const grid = line(gridLines(frame), colors.mapGrid);
  const extent = extentOf(scene);
  if (!extent) return [grid];

  const [width, height] = [frame.width, frame.height - (frame.coveredBottom ?? 0)];
  const room = (length: number): number => Math.max(length - 2 * MARGIN, MARGIN);
  const scale = Math.min(room(width) / extent.widthM, room(height) / extent.heightM, MAX_POINTS_PER_METRE);
  const place = (point: Point): { x: number; y: number } => {
    const { east, north } = offsetFrom(extent.origin, point);
    return { x: width / 2 + (east - extent.east) * scale, y: height / 2 - (north - extent.north) * scale };
  };
  const pin = (fill: string): Paint => ({ fill, stroke: colors.card, strokeWidth: 3 });
  const barM = roundLength(MAX_SCALE_BAR / scale);

  return [
    grid,
    ...scene.sites.map((site) => {
      const { mark } = tones[site.tone];
      return circle(place(site), site.radiusM * scale, { fill: mark, fillOpacity: 0.14, stroke: mark, strokeWidth: 2 });
    }),
    ...scene.positions.flatMap((position) => {
      if (!position.site) return [];
      const [from, to] = [place(position), place(position.site)];
      return line(`M${from.x} ${from.y}L${to.x} ${to.y}`, colors.secondaryText, { strokeDasharray: '4 4' });
    }),
    ...scene.sites.flatMap((site) => {
      const [at, radius] = [place(site), site.radiusM * scale];
      const below = radius < 60 ? Math.max(radius, 9) + 16 : 26;
      return [circle(at, 8, pin(colors.brand)), text(site.name, at.x, at.y + below, 'middle', colors.brand)];
    }),
    ...scene.positions.flatMap((position, index) => {
      const at = place(position);
      // An In and its Out often share a spot, so their labels go to opposite sides.
      const [aside, anchor] = index % 2 ? ([20, 'start'] as const) : ([-20, 'end'] as const);
      return [
        circle(at, 16, { fill: tones.info.mark, fillOpacity: 0.22 }),
        circle(at, 7, pin(tones.info.mark)),
        text(position.label ?? '', at.x + aside, at.y + 4, anchor, tones.info.text),
      ];
    }),
    line(`M20 28v6h${barM * scale}v-6`, colors.secondaryText, { strokeWidth: 2 }),
    text(formatDistance(barM), 24, 26, 'start', colors.secondaryText),
  ];
}
