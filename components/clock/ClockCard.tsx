import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, radii, spacing } from '@/constants/theme';
import { describeAccuracy } from '@/domain/history/dayWording';
import { formatDate, formatDistance } from '@/domain/common/format';
import { describeCheck } from '@/domain/history/tapWording';
import { MAX_LENGTH } from '@/domain/common/limits';
import { localDate, localTime } from '@/domain/common/time';
import type { ClockConfirm } from '@/hooks/useClockConfirm';
import { blocksClocking } from '@/services/position';
import { ClockNotices } from './ClockNotices';
import { RecentNotes } from './RecentNotes';

export function verdictOf({ position, check, sitesKnown }: ClockConfirm): ChipProps {
  if (blocksClocking(position.access)) return { label: 'Location off', tone: 'bad', icon: 'alert-circle' };
  if (position.searchSeconds !== null) return { label: 'Locating', tone: 'info', icon: 'locate-outline' };
  if (check.fix && !sitesKnown) return { label: 'Checked when sent', tone: 'info', icon: 'cloud-upload-outline' };
  return describeCheck(check);
}

export function ClockCard({
  confirm,
  onLayout,
}: { confirm: ClockConfirm } & Pick<ViewProps, 'onLayout'>): ReactElement {
  const { timezone } = confirm.placement.day.schedule;
  const { kind, minute, note, noteReason, status } = confirm;
  const { fix, site, distanceM } = confirm.check;
  const wasStopped = status === 'noteMissing' || status === 'verdictChanged';
  return (
    <View style={styles.card} onLayout={onLayout}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={styles.details}
      >
        <View style={styles.top}>
          <View>
            <Text size="clock" weight="bold">
              {localTime(minute, timezone)}
            </Text>
            <Text size="secondary" muted>
              {formatDate(localDate(minute, timezone), 'long')}
            </Text>
          </View>
          <View aria-live="polite" style={styles.verdict}>
            <Chip {...verdictOf(confirm)} />
          </View>
        </View>
        <Figures
          figures={[
            { label: 'Distance', value: distanceM === null ? '–' : formatDistance(distanceM) },
            { label: 'Radius', value: site ? formatDistance(site.radiusM) : '–' },
            { label: 'GPS accuracy', value: fix ? describeAccuracy(fix.accuracyM) : '–' },
          ]}
        />
        <ClockNotices {...confirm} />
      </ScrollView>
      {/* The note and Submit stay in view, and the details above them give way to the keyboard. */}
      <View style={styles.form}>
        <TextField
          label="Note"
          hideLabel={!noteReason}
          required={noteReason !== null}
          placeholder={noteReason ? undefined : 'Note (optional)'}
          hint={noteReason}
          error={wasStopped && !note.trim() ? noteReason : null}
          value={note}
          onChangeText={confirm.setNote}
          maxLength={MAX_LENGTH.note}
          returnKeyType="done"
        />
        {!note && <RecentNotes onPick={confirm.setNote} />}
        <Button
          label="Submit"
          icon={kind === 'in' ? 'log-in-outline' : 'log-out-outline'}
          variant={kind === 'in' ? 'good' : 'danger'}
          disabled={!confirm.canSubmit}
          onPress={confirm.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  scroll: { flexGrow: 0 },
  details: { padding: 16, paddingBottom: 0, gap: spacing.gap },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  verdict: { maxWidth: '100%', paddingTop: 6 },
  form: { padding: 16, paddingTop: spacing.gap, gap: spacing.gap },
});
