import type { WorkLocation } from '@/domain/company/company';
import { MAX_LENGTH } from '@/domain/common/limits';
import { foldText } from '@/domain/common/search';
import { tidy } from './cells';
import { quoted } from './problems';

const SEPARATOR = /[;,|]/;

export type SiteMatch = { ids: string[] } | { problem: string };

const partsOf = (text: string): string[] =>
  text
    .split(SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);

const keyOf = (parts: string[]): string => foldText(parts.join());

/** Finds the sites that a Locations cell names. A site's own name may hold a separator, as in "Depot, North". */
export function siteMatcher(sites: WorkLocation[]): (cell: string) => SiteMatch {
  const byKey = new Map<string, WorkLocation[]>();
  for (const site of sites) {
    const key = keyOf(partsOf(tidy(site.name)));
    byKey.set(key, [...(byKey.get(key) ?? []), site]);
  }
  const longestName = Math.max(1, ...sites.map((site) => partsOf(site.name).length));
  const inUse = (parts: string[]): WorkLocation[] => byKey.get(keyOf(parts))?.filter((site) => !site.archived) ?? [];

  function match(cell: string): SiteMatch {
    if (cell.length > (sites.length + 1) * 2 * MAX_LENGTH.name)
      return { problem: 'This is too long for a list of sites.' };
    const parts = partsOf(cell);
    // For each count of leading parts, up to two ways to read them: a second one is enough to show doubt.
    const ways: WorkLocation[][][] = [[[]]];
    for (let end = 1; end <= parts.length; end++) {
      const found: WorkLocation[][] = [];
      for (let start = Math.max(0, end - longestName); start < end; start++) {
        for (const site of inUse(parts.slice(start, end)))
          found.push(...(ways[start] ?? []).map((way) => [...way, site]));
      }
      ways.push(found.slice(0, 2));
    }
    const [way, other] = ways.at(-1) ?? [];
    if (!way) {
      const unknown = parts[ways.findLastIndex((found) => found.length > 0)] ?? cell;
      if (byKey.has(keyOf([unknown]))) return { problem: `The work location ${quoted(unknown)} is archived.` };
      return { problem: `No work location is named ${quoted(unknown)}. Check the spelling, or add it first.` };
    }
    if (!other) return { ids: [...new Set(way.map((site) => site.id))] };
    const both = [way, other].map((reading) => reading.map((site) => quoted(site.name)).join(' and '));
    return { problem: `This could mean ${both.join(', or ')}. Rename a work location to tell them apart.` };
  }

  const known = new Map<string, SiteMatch>();
  return (cell) => {
    const result = known.get(cell) ?? match(cell);
    known.set(cell, result);
    return result;
  };
}
