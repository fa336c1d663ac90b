// Importing this file gives the process every time zone. Node's own table is as old as Node, so it is never asked.
import moment from 'moment-timezone';
import { DAY_MS } from '@/domain/common/time';
import { offsetAt, setZoneSource, type ZoneChoice, type ZoneOffsets, type ZoneTable } from '@/domain/common/zones';

/** The table has a few of these, but EST, for one, is not the time that New York keeps in summer. */
const ABBREVIATION = /^(?!GMT|UCT)[A-Z]{2}T$/i;

/** Clients get the years in which a record can lie. */
const CLIENTS_FROM = Date.UTC(2020, 0);
const CLIENTS_AHEAD_MS = 5 * 366 * DAY_MS;

const unpacked = new Map<string, ZoneOffsets>();

function offsetsOf(name: string): ZoneOffsets | undefined {
  const kept = unpacked.get(name);
  if (kept) return kept;
  const zone = ABBREVIATION.test(name) ? null : moment.tz.zone(name);
  if (!zone) return undefined;
  // Moment counts minutes behind UTC, and lists when each offset ends.
  const offsets =
    unpacked.get(zone.name) ?? zone.offsets.map((behind, i) => [zone.untils[i - 1] ?? 0, 0 - Math.round(behind)]);
  unpacked.set(zone.name, offsets);
  return offsets;
}

setZoneSource(offsetsOf);

/** The named zones, for an app or a console. */
export function zoneTable(names: Iterable<string>, now: number): ZoneTable {
  const table: ZoneTable = {};
  for (const name of names) {
    const changes = offsetsOf(name)?.filter(([from]) => from > CLIENTS_FROM && from < now + CLIENTS_AHEAD_MS);
    if (changes) table[name] = [[0, offsetAt(CLIENTS_FROM, name)], ...changes];
  }
  return table;
}

/** The zones of every country, by their present names. */
export function zoneChoices(now: number): ZoneChoice[] {
  const names = new Set(['UTC', ...moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country))]);
  return [...names].sort().map((name) => ({ name, offsetMinutes: 0 - (moment.tz.zone(name)?.utcOffset(now) ?? 0) }));
}
