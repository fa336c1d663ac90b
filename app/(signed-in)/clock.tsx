import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClockCard, verdictOf } from '@/components/clock/ClockCard';
import { raiseTapShield } from '@/components/clock/TapShield';
import { SiteMap } from '@/components/map/SiteMap';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/contexts/MeContext';
import { sceneOfCheck } from '@/domain/map/mapLayout';
import { useClockConfirm } from '@/hooks/useClockConfirm';

const CARD_MARGIN = 16;

function leave(): void {
  raiseTapShield();
  router.dismissTo('/');
}

export default function ClockScreen(): ReactElement {
  const kind = useLocalSearchParams().kind === 'out' ? 'out' : 'in';
  const confirm = useClockConfirm(kind, leave);
  const { locations } = useMe();
  const bottom = useSafeAreaInsets().bottom + CARD_MARGIN;
  const [cardHeight, setCardHeight] = useState(0);
  const { check } = confirm;
  const description = `Map: ${verdictOf(confirm).label}`;
  // Typing a note or submitting must not redraw the map.
  const map = useMemo(
    () => <SiteMap {...sceneOfCheck(check, locations)} description={description} coveredBottom={cardHeight + bottom} />,
    [check, locations, description, cardHeight, bottom],
  );
  return (
    <Screen title={kind === 'in' ? 'Clock In' : 'Clock Out'} back>
      <View style={[styles.stage, { paddingBottom: bottom }]}>
        {map}
        <ClockCard confirm={confirm} onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', padding: CARD_MARGIN },
});
