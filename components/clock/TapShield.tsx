import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from '@/services/store';

const DOUBLE_TAP_MS = 600;
/** As far up as Submit reaches. */
const HEIGHT = 100;

const raised = createStore(false);

export const raiseTapShield = (): void => raised.set(true);

/** Submit lies where Home has its tabs. This takes the second half of a double tap. */
export function TapShield(): ReactElement | null {
  const isRaised = useSyncExternalStore(raised.subscribe, raised.get);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!isRaised) return undefined;
    const timer = setTimeout(() => raised.set(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isRaised]);
  // A phone leaves out a view that draws nothing, unless it is told not to.
  return isRaised ? (
    <View aria-hidden collapsable={false} style={[styles.shield, { height: HEIGHT + bottom }]} />
  ) : null;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
