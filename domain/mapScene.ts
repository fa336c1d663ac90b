import type { AttendanceDay } from './attendance';
import { fixOf } from './clocking';
import type { WorkLocation } from './company';
import { countedEvents } from './day';
import { formatTime } from './format';

/** Where a day's counted events happened, with the sites as they were then. */
export function sceneOfDay(day: AttendanceDay): MapScene {
  const sites = new Map<string, MapSite>();
  const positions: MapPosition[] = [];
  for (const event of countedEvents(day)) {
    const { site, kind, occurredAt, withinRadius } = event;
    const fix = fixOf(event);
    if (!fix) continue;
    const label = `${kind === 'in' ? 'In' : 'Out'} ${formatTime(occurredAt, day.schedule.timezone)}`;
    positions.push({ ...fix, site, label });
    const key = JSON.stringify(site);
    if (site && sites.get(key)?.tone !== 'bad') sites.set(key, { ...site, tone: withinRadius ? 'good' : 'bad' });
  }
  return {
    sites: [...sites.values()],
    positions,
    description: `Map of ${positions.map(({ label }) => label).join(', ')}`,
  };
}
