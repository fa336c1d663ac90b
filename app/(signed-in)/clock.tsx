import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { ClockStage } from '@/components/clock/ClockStage';
import { raiseTapShield } from '@/components/clock/TapShield';
import { useClockConfirm } from '@/hooks/useClockConfirm';

export default function ClockScreen(): ReactElement {
  const kind = useLocalSearchParams().kind === 'out' ? 'out' : 'in';
  const navigation = useNavigation();
  const confirm = useClockConfirm(kind, () => {
    raiseTapShield();
    // Home is always behind this screen. `router` would redraw every navigator once more on the way there.
    navigation.goBack();
  });
  return <ClockStage confirm={confirm} />;
}
