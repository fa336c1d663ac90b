import type { AttendanceEvent, ClockTap } from './attendance';
import type { Placement } from './order';
import type { Company, WorkLocation } from '../company/company';
import { countedEvents, latenessOf } from './day';
import { inFlagOrder, type Flag } from './flags';
import { checkLocation, isPoorAccuracy, type Fix, type LocationCheck } from './geo';
import { HOUR_MS, MINUTE_MS, toInstant } from '../common/time';

const DELAYED_AFTER_MS = 2 * MINUTE_MS;
const REVIEW_AFTER_MS = 12 * HOUR_MS;

/** When a tap happened by the server's clock. Both of its times come from the phone's clock, whose error cancels out. */
export function occurredAtOf({ deviceTime, sentAt }: ClockTap, serverTime: number): number {
  const waited = (sentAt ? Date.parse(sentAt) : serverTime) - Date.parse(deviceTime);
  return serverTime - Math.max(0, waited);
}

export function fixOf({ lat, lng, accuracyM }: Pick<ClockTap, 'lat' | 'lng' | 'accuracyM'>): Fix | null {
  return lat === null || lng === null || accuracyM === null ? null : { lat, lng, accuracyM };
}

/** Why this tap needs a note, in words for the employee; null when it needs none. */
export function noteRequirement(check: LocationCheck, overnight: boolean): string | null {
  const ask = (what: string): string => `${what} Your manager sees this.`;
  if (!check.fix) return ask('Your position is unknown, so say where you are.');
  if (!check.site) return ask('You have no work location yet, so say where you are.');
  if (isPoorAccuracy(check.fix.accuracyM)) return ask('Your position is rough, so say where you are.');
  if (!check.withinRadius) return ask('Say why you are away.');
  return overnight ? ask('Say why your shift ran past midnight.') : null;
}

export interface TapContext {
  id: string;
  employeeId: string;
  company: Company;
  sites: WorkLocation[];
  serverTime: number;
  placement: Placement;
}

export interface Verdict {
  event: AttendanceEvent;
  /** Set when the tap needs a note and has none. */
  missingNote: string | null;
}

/** Turns a tap into the event that goes on record. The server decides with this, and the app previews with it. */
export function judgeTap(tap: ClockTap, context: TapContext): Verdict {
  const { placement, serverTime, sites } = context;
  const check = checkLocation(fixOf(tap), sites);
  const { fix, site, distanceM } = check;
  const note = tap.note?.trim() || null;
  const isFirstIn = tap.kind === 'in' && !countedEvents(placement.day).some((event) => event.kind === 'in');

  const flags: Flag[] = [];
  if (isFirstIn && latenessOf(placement.day, serverTime) === 'late') flags.push('late');
  if (!check.withinRadius && (fix || sites.length === 0)) flags.push('outside_radius');
  if (!fix) flags.push('no_location');
  if (fix && isPoorAccuracy(fix.accuracyM)) flags.push('poor_accuracy');
  if (tap.mocked) flags.push('mock_location');
  if (serverTime - occurredAtOf(tap, serverTime) > DELAYED_AFTER_MS) flags.push('delayed');
  if (Math.abs(serverTime - Date.parse(tap.deviceTime)) > REVIEW_AFTER_MS) flags.push('needs_review');
  if (placement.overnight) flags.push('overnight');
  if (tap.platform === 'web' && context.company.flagBrowser) flags.push('browser');

  return {
    missingNote: note ? null : noteRequirement(check, placement.overnight),
    event: {
      id: context.id,
      employeeId: context.employeeId,
      clientId: tap.clientId,
      kind: tap.kind,
      date: placement.day.date,
      deviceTime: tap.deviceTime,
      serverTime: toInstant(serverTime),
      occurredAt: toInstant(placement.occurredAt),
      lat: tap.lat,
      lng: tap.lng,
      accuracyM: tap.accuracyM,
      locationId: site?.id ?? null,
      site: site && { name: site.name, lat: site.lat, lng: site.lng, radiusM: site.radiusM },
      distanceM: distanceM === null ? null : Math.round(distanceM * 10) / 10,
      withinRadius: check.withinRadius,
      note,
      syncState: placement.refusal ? 'failed' : 'synced',
      flags: inFlagOrder(flags),
    },
  };
}
