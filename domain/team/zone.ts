import type { AttendanceDay } from '../clock/attendance';
import { formatDate, formatZone } from '../common/format';
import type { IsoDate } from '../common/time';
import { scheduleFor, type Calendar } from '../schedule/schedule';

/** "Jayapura time", to put beside someone's times. Null for a viewer in the same zone. */
export function zoneNote(timezone: string, viewerZone: string): string | null {
  return timezone === viewerZone ? null : `${formatZone(timezone)} time`;
}

export function dayZoneNote({ schedule }: AttendanceDay, viewer: Calendar, today: IsoDate): string | null {
  return zoneNote(schedule.timezone, scheduleFor(viewer, today).timezone);
}

/** "Times are in Jayapura time.", for a list of days. Where they are in several zones, it says since when. */
export function describeZones(days: AttendanceDay[], viewer: Calendar, today: IsoDate): string | null {
  const changes = days.filter((day, index) => day.schedule.timezone !== days[index - 1]?.schedule.timezone);
  if (!changes.some((day) => dayZoneNote(day, viewer, today))) return null;
  const zones = changes.map(({ date, schedule }, index) => {
    return `${index > 0 ? `from ${formatDate(date, 'short')} ` : ''}in ${formatZone(schedule.timezone)} time`;
  });
  return `Times are ${zones.join(', and ')}.`;
}
