import type { AttendanceDay } from '../clock/attendance';
import { fixOf } from '../clock/judging';
import type { WorkLocation } from '../company/company';
import { countedEvents } from '../clock/day';
import { formatTime } from '../common/format';
import { distanceBetween, offsetFrom, type LocationCheck, type Point } from '../clock/geo';

export interface MapSite extends Pick<WorkLocation, 'name' | 'lat' | 'lng' | 'radiusM'> {
  tone: 'good' | 'bad' | 'neutral';
}

export interface MapPosition extends Point {
  label?: string;
  /** The site that a dashed line leads to. */
  site?: Point | null;
}

export interface MapScene {
  sites: MapSite[];
  positions: MapPosition[];
}

/** A phone that lies still reports positions this far apart. */
const SAME_SPOT_M = 10;
/** Between the events of one spot, in its label. */
export const LABEL_JOIN = ', ';

/** Where a day's events happened. A site is red if any event at it was outside its radius. */
export function sceneOfDay(day: AttendanceDay): MapScene {
  const sites = new Map<string, MapSite>();
  const positions: MapPosition[] = [];
  for (const event of countedEvents(day)) {
    const { site, kind, occurredAt, withinRadius } = event;
    const fix = fixOf(event);
    if (!fix) continue;
    const label = `${kind === 'in' ? 'In' : 'Out'} ${formatTime(occurredAt, day.schedule.timezone)}`;
    const spot = positions.find((position) => distanceBetween(position, fix) <= SAME_SPOT_M);
    if (spot) spot.label += LABEL_JOIN + label;
    else positions.push({ ...fix, site, label });
    const key = JSON.stringify(site);
    if (site && sites.get(key)?.tone !== 'bad') sites.set(key, { ...site, tone: withinRadius ? 'good' : 'bad' });
  }
  return { sites: [...sites.values()], positions };
}

/** A position with its nearest site and any that holds it, or all of the person's sites while there is no position. */
export function sceneOfCheck(
  { fix, site, withinRadius, containing }: LocationCheck,
  assigned: WorkLocation[],
): MapScene {
  if (!fix) return { sites: assigned.map((each) => ({ ...each, tone: 'neutral' })), positions: [] };
  const sites: MapSite[] = containing ? [{ ...containing, tone: 'good' }] : [];
  const outside = containing ? 'neutral' : 'bad';
  if (site) sites.push({ ...site, tone: withinRadius ? 'good' : outside });
  return { sites, positions: [{ ...fix, site }] };
}

/** A lone position is shown with this much ground around it. */
const POSITION_REACH_M = 40;

export interface Extent {
  origin: Point;
  /** The middle of all that is shown, in metres from the origin. */
  east: number;
  north: number;
  widthM: number;
  heightM: number;
}

/** The box around every circle and position. Null when there is nothing to show. */
export function extentOf({ sites, positions }: MapScene): Extent | null {
  const discs = [...sites, ...positions.map((position) => ({ ...position, radiusM: POSITION_REACH_M }))];
  const [origin] = discs;
  if (!origin) return null;
  const edges = (axis: 'east' | 'north'): number[] =>
    discs.flatMap((disc) => [-1, 1].map((side) => offsetFrom(origin, disc)[axis] + side * disc.radiusM));
  const [west, east] = [Math.min(...edges('east')), Math.max(...edges('east'))];
  const [south, north] = [Math.min(...edges('north')), Math.max(...edges('north'))];
  return { origin, east: (west + east) / 2, north: (south + north) / 2, widthM: east - west, heightM: north - south };
}

/** Room for labels around what is drawn. */
export const MAP_MARGIN = 44;
const MAX_SCALE_BAR = 80;
/** Keeps a small circle from filling the whole map. */
const MAX_POINTS_PER_METRE = 1.2;

export interface MapLayout {
  /** Points on the screen to a metre on the ground. */
  scale: number;
  place(point: Point): { cx: number; cy: number };
  /** A round length for the scale bar. */
  barM: number;
}

/** Fits an extent into a drawing of this size, to scale and with north up. */
export function layOutMap(extent: Extent, width: number, height: number): MapLayout {
  const room = (length: number): number => Math.max(length - 2 * MAP_MARGIN, MAP_MARGIN);
  const scale = Math.min(room(width) / extent.widthM, room(height) / extent.heightM, MAX_POINTS_PER_METRE);
  const longestBarM = MAX_SCALE_BAR / scale;
  const magnitude = 10 ** Math.floor(Math.log10(longestBarM));
  return {
    scale,
    barM: ([5, 2].find((step) => step * magnitude <= longestBarM) ?? 1) * magnitude,
    place(point) {
      const { east, north } = offsetFrom(extent.origin, point);
      return { cx: width / 2 + (east - extent.east) * scale, cy: height / 2 - (north - extent.north) * scale };
    },
  };
}
