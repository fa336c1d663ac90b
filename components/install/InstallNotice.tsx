import { useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { isOnIos } from '@/domain/common/browser';
import { webApp } from '@/services/webApp';
import type { WebApp } from '@/services/webApp.types';
import { installSteps } from './browserHelp';

interface Props {
  app: WebApp;
  /** Given once the person has signed in. */
  onDismiss?(): void;
}

export function InstallBanner({ app, onDismiss }: Props): ReactElement | null {
  const { browser } = app;
  const installed = useSyncExternalStore(app.installed.subscribe, app.installed.get);
  const offer = useSyncExternalStore(app.offerInstall.subscribe, app.offerInstall.get);
  if (installed || browser.system === 'computer') return null;

  // On iOS the home-screen app shares no storage with the browser.
  const signingIn = onDismiss ? 'You sign in there once more.' : 'Do this first: the app there has its own sign-in.';
  const outcome = isOnIos(browser) ? signingIn : 'It then opens with one tap, also without signal.';
  return (
    <Banner
      icon="phone-portrait-outline"
      title="Add Attendance to your home screen"
      message={offer ? outcome : `${installSteps(browser)} ${outcome}`}
      actions={[
        ...(offer ? [{ label: 'Add to home screen', onPress: offer }] : []),
        ...(onDismiss ? [{ label: 'Not now', onPress: onDismiss }] : []),
      ]}
    />
  );
}

/** For the screens before sign-in. It draws only in a phone's browser. */
export function InstallNotice(): ReactElement | null {
  return webApp && <InstallBanner app={webApp} />;
}
