export type Tone = 'good' | 'warning' | 'bad' | 'info';

/** Every flag, in the order in which a day shows them. */
export const FLAGS = {
  missing_clock_out: { label: 'Missing clock-out', tone: 'bad' },
  missing_clock_in: { label: 'Missing clock-in', tone: 'bad' },
  refused_event: { label: 'Refused tap', tone: 'bad' },
  mock_location: { label: 'Mock location', tone: 'bad' },
  late: { label: 'Late', tone: 'warning' },
  outside_radius: { label: 'Outside radius', tone: 'warning' },
  no_location: { label: 'No location', tone: 'warning' },
  poor_accuracy: { label: 'Poor accuracy', tone: 'warning' },
  needs_review: { label: 'Needs review', tone: 'warning' },
  delayed: { label: 'Sent later', tone: 'info' },
  overnight: { label: 'Overnight', tone: 'info' },
  browser: { label: 'From a browser', tone: 'info' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

export type Flag = keyof typeof FLAGS;

const FLAG_ORDER = Object.keys(FLAGS) as Flag[];

export function inFlagOrder(flags: Flag[]): Flag[] {
  return flags.length === 0 ? [] : FLAG_ORDER.filter((flag) => flags.includes(flag));
}
