import type { AttendanceEvent, ClockTap, DayRecord } from './attendance';
import type { Placement } from './order';
import { isClosed, type Company, type WorkLocation } from '../company/company';
import { standingEvents } from './day';
import { latenessOf } from './punctuality';
import { employedSpans, isWithin, type Employment } from '../timesheet/employment';
import { inFlagOrder, type Flag } from './flags';
import { checkLocation, isPoorAccuracy, type Fix, type LocationCheck } from './geo';
import { HOUR_MS, localTime, MINUTE_MS, toInstant } from '../common/time';

const DELAYED_AFTER_MS = 2 * MINUTE_MS;
const REVIEW_AFTER_MS = 12 * HOUR_MS;
const SET_BACK_MS = MINUTE_MS;
const CLOCK_OFF_MS = 5 * MINUTE_MS;

/** What is known of a person that bears on how their taps are judged. */
export interface Standing extends Employment {
  offSite: boolean;
  /** The browsers from which a reviewer has accepted a day. */
  trustedDevices?: string[];
}

/** When a tap happened by the server's clock. Both of its times come from the phone's clock, whose error cancels out. */
export function occurredAtOf({ deviceTime, sentAt }: ClockTap, serverTime: number): number {
  const waited = (sentAt ? Date.parse(sentAt) : serverTime) - Date.parse(deviceTime);
  return serverTime - Math.max(0, waited);
}

export function fixOf({ lat, lng, accuracyM }: Pick<ClockTap, 'lat' | 'lng' | 'accuracyM'>): Fix | null {
  return lat === null || lng === null || accuracyM === null ? null : { lat, lng, accuracyM };
}

/** Why this tap needs a note, in words for the employee; null when it needs none. */
export function noteRequirement(check: LocationCheck, { overnight, day }: Placement): string | null {
  const ask = (what: string): string => `${what} Your manager sees this.`;
  if (!check.fix) return ask('Your position is unknown, so say where you are.');
  if (!check.site) return ask('You have no work location yet, so say where you are.');
  if (isPoorAccuracy(check.fix.accuracyM)) return ask('Your position is rough, so say where you are.');
  if (!check.withinRadius && !check.containing) return ask('Say why you are away.');
  if (!overnight) return null;
  const dayEnds = localTime(Date.parse(day.schedule.dayEnds), day.schedule.timezone);
  return ask(`Say why your shift ran past ${dayEnds === '00:00' ? 'midnight' : dayEnds}.`);
}

/** The note that is filled in where the nearest site says outside but another holds the position. */
export const noteFor = ({ containing }: LocationCheck): string | null => containing && `At ${containing.name}`;

/** The flags of an event that follow from its day's schedule and the person's dates, which can both change. */
export function scheduleFlags(
  event: Pick<AttendanceEvent, 'id' | 'kind' | 'serverTime' | 'occurredAt'>,
  day: DayRecord,
  isFirstIn: boolean,
  standing: Standing,
): Flag[] {
  const flags: Flag[] = [];
  if (isFirstIn && latenessOf(day, event) === 'late') flags.push('late');
  if (event.kind === 'out' && event.occurredAt >= day.schedule.dayEnds) flags.push('overnight');
  if (!isWithin(employedSpans(standing), day.date)) flags.push('not_employed');
  return flags;
}

export function waivedFor(flags: Flag[], deviceId: string | undefined, { offSite, trustedDevices }: Standing): Flag[] {
  const trusted = deviceId !== undefined && trustedDevices?.includes(deviceId);
  return flags.filter((flag) => (flag === 'outside_radius' && offSite) || (flag === 'browser' && trusted));
}

function positionFlags({ fix, withinRadius }: LocationCheck, tap: ClockTap, hasSites: boolean): Flag[] {
  const flags: Flag[] = [];
  if (!withinRadius && (fix || !hasSites)) flags.push('outside_radius');
  if (!fix) flags.push('no_location');
  if (fix && isPoorAccuracy(fix.accuracyM)) flags.push('poor_accuracy');
  if (tap.mocked) flags.push('mock_location');
  return flags;
}

function timeFlags(tap: ClockTap, serverTime: number): Flag[] {
  const [deviceTime, sentAt] = [Date.parse(tap.deviceTime), tap.sentAt ? Date.parse(tap.sentAt) : null];
  const waited = tap.waited || serverTime - occurredAtOf(tap, serverTime) > DELAYED_AFTER_MS;
  const flags: Flag[] = waited ? ['delayed'] : [];
  if (Math.abs(serverTime - deviceTime) > REVIEW_AFTER_MS) flags.push('needs_review');
  if (sentAt === null) return flags;
  // An error that is the same at the tap and at its sending cancels out, but nobody can tell that of a tap that waited.
  const changed = deviceTime - sentAt > SET_BACK_MS || (waited && Math.abs(sentAt - serverTime) > CLOCK_OFF_MS);
  return changed ? [...flags, 'clock_changed'] : flags;
}

export interface TapContext {
  id: string;
  employeeId: string;
  company: Company;
  sites: WorkLocation[];
  standing: Standing;
  serverTime: number;
  placement: Placement;
}

export interface Judged {
  event: AttendanceEvent;
  /** Set when the tap needs a note and has none. */
  missingNote: string | null;
}

/** Turns a tap into the event that goes on record. The server decides with this, and the app previews with it. */
export function judgeTap(tap: ClockTap, context: TapContext): Judged {
  const { id, placement, company, sites, standing } = context;
  const { kind, deviceId } = tap;
  const { day } = placement;
  const check = checkLocation(fixOf(tap), sites);
  const { site, distanceM } = check;
  const note = tap.note?.trim() || null;
  const [serverTime, occurredAt] = [toInstant(context.serverTime), toInstant(placement.occurredAt)];
  const isFirstIn = kind === 'in' && !standingEvents(day).some((event) => event.kind === 'in');
  const closed = isClosed(day.date, company);

  const flags = [
    ...positionFlags(check, tap, sites.length > 0),
    ...timeFlags(tap, context.serverTime),
    ...scheduleFlags({ id, kind, serverTime, occurredAt }, day, isFirstIn, standing),
  ];
  if (tap.platform === 'web' && company.flagBrowser) flags.push('browser');
  if (closed) flags.push('after_close');
  const waived = waivedFor(flags, deviceId, check.containing ? { ...standing, offSite: true } : standing);

  const event: AttendanceEvent = {
    id,
    employeeId: context.employeeId,
    clientId: tap.clientId,
    kind,
    date: day.date,
    deviceTime: tap.deviceTime,
    serverTime,
    occurredAt,
    lat: tap.lat,
    lng: tap.lng,
    accuracyM: tap.accuracyM,
    locationId: site?.id ?? null,
    site: site && { name: site.name, lat: site.lat, lng: site.lng, radiusM: site.radiusM },
    distanceM: distanceM === null ? null : Math.round(distanceM * 10) / 10,
    withinRadius: check.withinRadius,
    note: note ?? noteFor(check),
    // A closed day refuses nothing: whoever reopens it sorts it out.
    syncState: placement.refusal && !closed ? 'failed' : 'synced',
    flags: inFlagOrder(flags),
  };
  if (deviceId) event.deviceId = deviceId;
  if (waived.length > 0) event.waived = inFlagOrder(waived);
  if (tap.device && flags.includes('browser') && !waived.includes('browser')) event.device = tap.device;
  if (flags.includes('clock_changed')) event.sentAt = tap.sentAt;
  // The screen of a tap that waited is gone, and may have had no reason to ask.
  const canBeAsked = !note && !closed && !flags.includes('delayed');
  return { event, missingNote: canBeAsked ? noteRequirement(check, placement) : null };
}
