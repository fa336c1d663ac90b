import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SiteMap } from '@/components/map/SiteMap';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/contexts/MeContext';
import { sceneOfCheck } from '@/domain/map/mapLayout';
import type { ClockConfirm } from '@/hooks/useClockConfirm';
import { ClockCard, verdictOf } from './ClockCard';

const CARD_MARGIN = 16;

interface Props {
  confirm: ClockConfirm;
}

/** A screen that is about to close is not worth redrawing, unless Submit is reading the position again. */
function isOnlyLeaving({ confirm: before }: Props, { confirm: { status, position, note } }: Props): boolean {
  const { reading, searchSeconds } = before.position;
  const isSame = position.reading === reading && position.searchSeconds === searchSeconds && note === before.note;
  return isSame && (status === 'saving' || status === 'saved');
}

export const ClockStage = memo(function ClockStage({ confirm }: Props): ReactElement {
  const { locations } = useMe();
  const bottom = useSafeAreaInsets().bottom + CARD_MARGIN;
  const [cardHeight, setCardHeight] = useState(0);
  const { kind, check } = confirm;
  const description = `Map: ${verdictOf(confirm).label}`;
  // Typing a note must not redraw the map.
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
}, isOnlyLeaving);

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', padding: CARD_MARGIN },
});
