import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Absence, AttendanceDay } from '@/domain/attendance';
import { describeAbsence } from '@/domain/dayWording';
import { FLAGS, type Flag } from '@/domain/flags';

const FLAG_ICONS: Record<Flag, IconName> = {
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
};

export const PENDING_CHIP: ChipProps = { label: 'Pending sync', tone: 'info', icon: 'cloud-upload-outline' };
export const FAILED_CHIP: ChipProps = { label: 'Not recorded', tone: 'bad', icon: 'close-circle-outline' };

export const flagChip = (flag: Flag): ChipProps => ({ ...FLAGS[flag], icon: FLAG_ICONS[flag] });

const absenceChip = (absence: Absence): ChipProps => ({
  label: describeAbsence(absence),
  tone: 'good',
  icon: 'calendar-outline',
});

/** All that marks a day, the most pressing first. */
export function dayChips(day: AttendanceDay): ChipProps[] {
  const chips = day.flags.map(flagChip);
  if (day.events.some((event) => event.syncState === 'pending')) chips.unshift(PENDING_CHIP);
  if (day.lateness === 'excused') chips.push({ label: 'Late, excused', tone: 'good', icon: 'time-outline' });
  chips.push(...day.absences.map(absenceChip));
  if (day.corrections.length > 0) chips.push({ label: 'Corrected', icon: 'create-outline' });
  if (day.reviews.length > 0 && day.awaitingReview.length === 0) {
    chips.push({ label: 'Accepted', tone: 'good', icon: 'checkmark-circle-outline' });
  }
  return chips;
}

export function ChipRow({ chips }: { chips: ChipProps[] }): ReactElement | null {
  if (chips.length === 0) return null;
  return (
    <View style={styles.row}>
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
