import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { ReviewDialog } from '@/components/team/ReviewDialog';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { AttendanceDay } from '@/domain/clock/attendance';
import { countedEvents } from '@/domain/clock/day';
import { formatDate } from '@/domain/common/format';
import { MAX_FIX_EVENTS, nameEvent } from '@/domain/team/fixes';
import { blankEvent, KIND_LABELS, missingKinds, placeEvents } from '@/domain/team/typedEvents';
import { useFixPreview } from '@/hooks/useDayPreview';
import { useAskFix } from '@/hooks/useFixes';
import { ChangePreview } from './ChangePreview';
import { EventTime } from './EventTime';

/** Opens on the events that the day lacks. */
export function FixSheet({ day, onClose }: { day: AttendanceDay; onClose(): void }): ReactElement {
  const [clientId] = useState(randomUUID);
  const [typed, setTyped] = useState(() => missingKinds(day).map(blankEvent));
  const [voided, setVoided] = useState<string[]>([]);
  const { placed, change } = placeEvents(day, typed, voided);
  const filledIn = change.add.length === typed.length && typed.length + voided.length > 0;
  const preview = useFixPreview(day.date, filledIn ? change : undefined);
  const errors = placed.map((_, index) => preview.failure?.fields[`add.${index}.at`]);
  const events = countedEvents(day);

  return (
    <ReviewDialog
      sheet
      title={`Fix ${formatDate(day.date, 'long')}`}
      verb="Send for approval"
      text="Reason"
      hint="Your hours change once this is approved."
      touched={change.add.length + voided.length > 0}
      incomplete={!preview.result}
      mutation={useAskFix()}
      input={(reason) => ({ date: day.date, ...change, reason, clientId })}
      done="Fix sent for approval"
      onClose={onClose}
    >
      {placed.map((event, index) => {
        const number = placed.slice(0, index + 1).filter(({ kind }) => kind === event.kind).length;
        const label = number === 1 ? KIND_LABELS[event.kind] : `${KIND_LABELS[event.kind]} ${number}`;
        return (
          <View key={index} style={styles.entry}>
            <View style={styles.time}>
              <EventTime
                {...{ label, day, event }}
                error={errors[index]}
                onChange={(changes) => setTyped(typed.map((old, at) => (at === index ? { ...old, ...changes } : old)))}
              />
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="trash-outline"
                label={`Remove ${label.toLowerCase()}`}
                color={colors.secondaryText}
                onPress={() => setTyped(typed.filter((_, at) => at !== index))}
              />
            </View>
          </View>
        );
      })}
      <ButtonRow>
        {(['in', 'out'] as const).map((kind) => (
          <Button
            key={kind}
            label={`Clock-${kind}`}
            aria-label={`Add clock-${kind}`}
            icon="add-circle-outline"
            variant="plain"
            compact
            disabled={typed.length >= MAX_FIX_EVENTS}
            onPress={() => setTyped([...typed, blankEvent(kind)])}
          />
        ))}
      </ButtonRow>
      {events.length > 0 && (
        <View>
          <Text size="secondary" weight="semibold">
            Is a recorded time wrong?
          </Text>
          {events.map((event) => (
            <CheckField
              key={event.id}
              label={`Void ${nameEvent(event, day)}`}
              value={voided.includes(event.id)}
              onChange={(ticked) => setVoided(ticked ? [...voided, event.id] : voided.filter((id) => id !== event.id))}
            />
          ))}
        </View>
      )}
      {!errors.some(Boolean) && <ChangePreview preview={preview} date={day.date} />}
    </ReviewDialog>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  time: { flex: 1 },
  remove: { marginTop: 30, marginRight: -10 },
});
