/** Each offset from UTC that a zone has had, oldest first. The first also holds for all earlier times. */
export type ZoneOffsets = [fromMs: number, offsetMinutes: number][];

/** Zones by name. */
export type ZoneTable = Record<string, ZoneOffsets>;

/** `GET /time-zones` */
export interface ZoneChoice {
  name: string;
  /** Ahead of UTC, at present. */
  offsetMinutes: number;
}

type ZoneSource = (name: string) => ZoneOffsets | undefined;

let offsetsOf: ZoneSource = () => undefined;

/** Says where this process finds its zones. The server has them all. */
export function setZoneSource(source: ZoneSource): void {
  offsetsOf = source;
}

/** The app and the console have the zones that `GET /me` gave. A copy that an earlier release stored has none. */
export function learnZones({ zones }: { zones?: ZoneTable }): void {
  setZoneSource((name) => zones?.[name]);
}

export function isZoneName(name: string): boolean {
  return offsetsOf(name) !== undefined;
}

/** Minutes ahead of UTC. A device that has yet to be told about the zone goes by its own clock. */
export function offsetAt(ms: number, zone: string): number {
  const offsets = offsetsOf(zone);
  if (!offsets) return -new Date(ms).getTimezoneOffset();
  let [low, high] = [0, offsets.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((offsets[middle]?.[0] ?? 0) <= ms) low = middle;
    else high = middle - 1;
  }
  return offsets[low]?.[1] ?? 0;
}
