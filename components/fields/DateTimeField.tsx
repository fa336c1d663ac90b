import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDate } from '@/domain/common/format';
import { useToday } from '@/hooks/useNow';
import { PickerButton, WheelDialog } from './PickerButton';
import type { DateTimeFieldProps } from './types';

/** The pickers work in the phone's own time, so values go in and out by its local clock, away from clock changes. */
const MODES = {
  date: { icon: 'calendar-outline', pattern: 'yyyy-MM-dd', toDate: (date: string) => parseISO(`${date}T12:00`) },
  time: { icon: 'time-outline', pattern: 'HH:mm', toDate: (time: string) => parseISO(`2001-01-15T${time}`) },
} as const;

export function DateTimeField({ mode, value, onChange, startAt, ...field }: DateTimeFieldProps): ReactElement {
  const { icon, pattern, toDate } = MODES[mode];
  const today = useToday();
  const [wheel, setWheel] = useState<Date | null>(null);
  const choose = (date: Date): void => onChange(format(date, pattern));

  function open(): void {
    const start = toDate(value || startAt || (mode === 'date' ? today : '09:00'));
    if (Platform.OS !== 'android') return setWheel(start);
    DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange: (_event, date) => choose(date) });
  }

  return (
    <>
      <PickerButton
        {...field}
        icon={icon}
        text={value && mode === 'date' ? formatDate(value, 'full') : value}
        onPress={open}
      />
      {wheel && (
        <WheelDialog title={field.label} onDone={() => choose(wheel)} onClose={() => setWheel(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            value={wheel}
            onValueChange={(_event, date) => setWheel(date)}
            style={styles.wheel}
          />
        </WheelDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
