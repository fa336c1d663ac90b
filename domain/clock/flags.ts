export type Tone = 'good' | 'warning' | 'bad' | 'info';

/** Every flag, in the order in which a day shows them. */
export const FLAGS = {
  fix_requested: { label: 'Fix requested', tone: 'warning' },
  after_close: { label: 'Arrived after closing', tone: 'bad' },
  missing_clock_out: { label: 'Missing clock-out', tone: 'bad' },
  missing_clock_in: { label: 'Missing clock-in', tone: 'bad' },
  refused_event: { label: 'Refused tap', tone: 'bad' },
  mock_location: { label: 'Mock location', tone: 'bad' },
  clock_changed: { label: 'Clock changed', tone: 'bad' },
  shared_device: { label: 'Shared phone', tone: 'bad' },
  long_day: { label: 'Long day', tone: 'warning' },
  not_employed: { label: 'Not employed', tone: 'warning' },
  on_leave: { label: 'Clocked on leave', tone: 'warning' },
  late: { label: 'Late', tone: 'warning' },
  left_early: { label: 'Left early', tone: 'warning' },
  outside_radius: { label: 'Outside radius', tone: 'warning' },
  no_location: { label: 'No location', tone: 'warning' },
  poor_accuracy: { label: 'Poor accuracy', tone: 'warning' },
  needs_review: { label: 'Needs review', tone: 'warning' },
  delayed: { label: 'Sent later', tone: 'info' },
  overnight: { label: 'Overnight', tone: 'info' },
  browser: { label: 'From a browser', tone: 'info' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

export type Flag = keyof typeof FLAGS;

/** Names one cause of a flag: an event, a refused tap or a fix. */
export const reviewKey = (flag: Flag, causeId: string): string => `${flag}:${causeId}`;

const FLAG_ORDER = Object.keys(FLAGS) as Flag[];

export function inFlagOrder(flags: Flag[]): Flag[] {
  return flags.length === 0 ? [] : FLAG_ORDER.filter((flag) => flags.includes(flag));
}
