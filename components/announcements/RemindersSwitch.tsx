import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { describeReminders } from '@/domain/notifications/reminders';
import { periodOn } from '@/domain/schedule/schedule';
import { useToday } from '@/hooks/useNow';
import { useReminderSetting } from '@/hooks/useReminders';
import { askForNotifications } from '@/services/notifications/permission';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Text } from '../ui/Text';

const LABEL = 'Clocking reminders';

/** A card for Profile. A browser has no reminders, so there it draws nothing. */
export function RemindersSwitch(): ReactElement | null {
  const { on, permission, set } = useReminderSetting();
  const toast = useToast();
  const period = periodOn(useMe(), useToday());
  if (on === undefined || permission === null || permission === 'unsupported') return null;

  const change = (next: boolean): void =>
    void set(next).catch(() => toast('This could not be saved. Try again.', { tone: 'bad' }));
  const remedy =
    permission === 'askable'
      ? { label: 'Allow notifications', onPress: () => void askForNotifications() }
      : { label: 'Open settings', onPress: () => void openSettings() };
  return (
    <Card>
      <IconRow
        icon="alarm-outline"
        value={LABEL}
        trailing={
          <Switch
            aria-label={LABEL}
            value={on}
            onValueChange={change}
            hitSlop={12}
            thumbColor={colors.card}
            trackColor={{ true: colors.brandLight, false: colors.inputBorder }}
          />
        }
      />
      <Text size="secondary" muted>
        {describeReminders(period)}
      </Text>
      {permission !== 'granted' && (
        <Banner
          tone="warning"
          message="Notifications are off for this app, so you get no reminders, and see news only when you open it."
          actions={[remedy]}
        />
      )}
    </Card>
  );
}
