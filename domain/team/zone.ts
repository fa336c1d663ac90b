import { formatZone } from '../common/format';

/** "Jayapura time", to put beside someone's times. Null for a viewer in the same zone. */
export function zoneNote(timezone: string, viewerZone: string): string | null {
  return timezone === viewerZone ? null : `${formatZone(timezone)} time`;
}
