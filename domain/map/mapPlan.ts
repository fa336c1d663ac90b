import { formatDistance } from '../common/format';
import { placeLabels, type Label } from './mapLabels';
import { extentOf, LABEL_JOIN, layOutMap, type MapScene, type MapSite } from './mapLayout';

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

/** An SVG element. The app and the console each draw these with their own SVG. */
export type Shape =
  | { tag: 'circle'; props: Paint & { cx: number; cy: number; r: number } }
  | { tag: 'path'; props: Paint & { d: string } }
  | { tag: 'text'; props: Paint & Label };

const circle = (centre: { cx: number; cy: number }, r: number, paint: Paint): Shape => ({
  tag: 'circle',
  props: { ...centre, r, ...paint },
});
const line = (d: string, stroke: string, more?: Partial<Paint>): Shape => ({
  tag: 'path',
  props: { d, fill: 'none', stroke, ...more },
});
const text = (label: Label, fill: string): Shape => ({ tag: 'text', props: { ...label, fill } });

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
  const scaleLabel: Label = { children: formatDistance(barM), x: 24, y: 26, textAnchor: 'start' };
  const names = scene.sites.map((site): Label => {
    const [at, radius] = [place(site), site.radiusM * scale];
    const below = radius < 60 ? Math.max(radius, 9) + 16 : 26;
    return { children: site.name, x: at.cx, y: at.cy + below, textAnchor: 'middle' };
  });
  const spots = scene.positions.map((position) => ({
    ...place(position),
    lines: position.label?.split(LABEL_JOIN) ?? [],
  }));
  const times = placeLabels(spots, [scaleLabel, ...names], frame);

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
    ...scene.sites.map((site) => circle(place(site), 8, pin(colors.brand))),
    ...scene.positions.flatMap((position) => [
      circle(place(position), 16, { fill: tones.info.mark, fillOpacity: 0.22 }),
      circle(place(position), 7, pin(tones.info.mark)),
    ]),
    ...names.map((name) => text(name, colors.brand)),
    ...times.map((time) => text(time, tones.info.text)),
    line(`M20 28v6h${barM * scale}v-6`, colors.secondaryText, { strokeWidth: 2 }),
    text(scaleLabel, colors.secondaryText),
  ];
}
