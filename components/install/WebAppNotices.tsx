import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useConfirm } from '@/contexts/FeedbackContext';
import { HOUR_MS } from '@/domain/common/time';
import { webApp } from '@/services/webApp';
import type { WebApp } from '@/services/webApp.types';
import { InstallBanner } from './InstallNotice';

const PUT_OFF_KEY = 'install-put-off';
const ASK_AGAIN_MS = 14 * 24 * HOUR_MS;

/** For Home, in a browser. A waiting tap must stay in this run and this storage, so then it offers nothing. */
export function WebAppNotices({ tapsWaiting }: { tapsWaiting: boolean }): ReactElement | null {
  useEffect(() => webApp?.keepStorage(), []);
  if (!webApp || tapsWaiting) return null;
  return (
    <>
      <UpdateNotice app={webApp} />
      <InstallReminder app={webApp} />
    </>
  );
}

/** The restart never comes under the person's thumb: they ask for it, or it happens when they leave from Home. */
function UpdateNotice({ app }: { app: WebApp }): ReactElement | null {
  const ready = useSyncExternalStore(app.updateReady.subscribe, app.updateReady.get);
  const confirm = useConfirm();
  useFocusEffect(
    useCallback(() => (ready ? app.onLeave(() => app.holdsWork() || app.restart()) : undefined), [app, ready]),
  );
  if (!ready) return null;

  async function update(): Promise<void> {
    const question = {
      title: 'Update now?',
      message: 'What you typed on another screen is not saved, and would be lost.',
      confirmLabel: 'Update',
    };
    if (!app.holdsWork() || (await confirm(question))) app.restart();
  }
  return (
    <Banner
      icon="refresh"
      message="A new version of the app is ready."
      actions={[{ label: 'Update now', onPress: () => void update() }]}
    />
  );
}

function InstallReminder({ app }: { app: WebApp }): ReactElement | null {
  const [due, setDue] = useState(false);
  useEffect(() => {
    AsyncStorage.getItem(PUT_OFF_KEY).then(
      (at) => setDue(Date.now() - Number(at) > ASK_AGAIN_MS),
      () => undefined,
    );
  }, []);

  function putOff(): void {
    setDue(false);
    AsyncStorage.setItem(PUT_OFF_KEY, String(Date.now())).catch(() => undefined);
  }
  return due ? <InstallBanner app={app} onDismiss={putOff} /> : null;
}
