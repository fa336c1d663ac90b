import type { Absence, AttendanceEvent } from '../clock/attendance';
import { describeAbsence } from './dayWording';
import type { ShownDay } from './month';
import { FLAGS, type Flag, type Tone } from '../clock/flags';

const FLAG_ICONS = {
  fix_requested: 'create-outline',
  after_close: 'lock-closed-outline',
  clock_changed: 'timer-outline',
  shared_device: 'people-outline',
  long_day: 'hourglass-outline',
  not_employed: 'person-remove-outline',
  on_leave: 'calendar-outline',
  left_early: 'exit-outline',
  missing_clock_out: 'alert-circle-outline',
  missing_clock_in: 'alert-circle-outline',
  refused_event: 'close-circle-outline',
  mock_location: 'warning-outline',
  late: 'time-outline',
  outside_radius: 'location-outline',
  no_location: 'help-circle-outline',
  poor_accuracy: 'locate-outline',
  needs_review: 'eye-outline',
  delayed: 'cloud-done-outline',
  overnight: 'moon-outline',
  browser: 'globe-outline',
} as const satisfies Record<Flag, string>;

const MARKS = {
  pending: { label: 'Pending sync', tone: 'info', icon: 'cloud-upload-outline' },
  failed: { label: 'Not recorded', tone: 'bad', icon: 'close-circle-outline' },
  used: { label: 'Used', tone: 'good', icon: 'checkmark-circle-outline' },
  missed: { label: 'No record', tone: 'bad', icon: 'alert-circle-outline' },
  voided: { label: 'Voided', icon: 'ban-outline' },
  excused: { label: 'Late, excused', tone: 'good', icon: 'time-outline' },
  excusedEarly: { label: 'Left early, excused', tone: 'good', icon: 'exit-outline' },
  corrected: { label: 'Corrected', icon: 'create-outline' },
  accepted: { label: 'Accepted', tone: 'good', icon: 'checkmark-circle-outline' },
} as const;

/** What a chip says, in the app and in the console. */
export interface Mark {
  label: string;
  tone?: Tone;
  icon: (typeof FLAG_ICONS)[Flag] | (typeof MARKS)[keyof typeof MARKS]['icon'] | 'calendar-outline';
}

export const flagMark = (flag: Flag): Mark => ({ ...FLAGS[flag], icon: FLAG_ICONS[flag] });

const absenceMark = (absence: Absence): Mark => ({
  label: describeAbsence(absence),
  tone: 'good',
  icon: 'calendar-outline',
});

/** All that marks a day, the most pressing first. */
export function dayMarks(day: ShownDay): Mark[] {
  const marks = day.flags.map(flagMark);
  if (day.events.some((event) => event.syncState === 'pending')) marks.unshift(MARKS.pending);
  if (day.missed) marks.unshift(MARKS.missed);
  if (day.lateness === 'excused') marks.push(MARKS.excused);
  if (day.leftEarly === 'excused') marks.push(MARKS.excusedEarly);
  marks.push(...day.absences.map(absenceMark));
  if (day.corrections.length > 0) marks.push(MARKS.corrected);
  if (day.reviews.length > 0 && day.awaitingReview.length === 0) marks.push(MARKS.accepted);
  return marks;
}

export function eventMarks(event: AttendanceEvent): Mark[] {
  // Lateness belongs to the day, where it may have been excused.
  const marks = event.flags.filter((flag) => flag !== 'late').map(flagMark);
  if (event.usedBy) marks.unshift(MARKS.used);
  else if (event.syncState !== 'synced') marks.unshift(MARKS[event.syncState]);
  if (event.voided) marks.unshift(MARKS.voided);
  return marks;
}
