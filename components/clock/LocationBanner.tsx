import type { ReactElement } from 'react';
import { locationSteps } from '@/components/install/browserHelp';
import { Banner } from '@/components/ui/Banner';
import { gps } from '@/services/gps';
import type { LocationAccess } from '@/services/gps.types';
import { askLocationAccess, blocksClocking, checkLocationAccess } from '@/services/position';
import { webApp } from '@/services/webApp';

const DENIED = {
  title: 'Location permission is off',
  remedy: 'Allow location in settings to clock in or out. It is read only when you clock.',
};

const PROBLEMS: Partial<Record<LocationAccess, typeof DENIED>> = {
  denied: DENIED,
  declined: DENIED,
  servicesOff: { title: 'Location services are off', remedy: 'Turn them on in settings to clock in or out.' },
  approximate: {
    title: 'Precise location is off',
    remedy: 'Turn it on in settings, or each clock event will need a note.',
  },
};

/** Says what stands between the person and a good fix, and leads to where they can change it. */
export function LocationBanner({ access }: { access: LocationAccess | null }): ReactElement | null {
  const problem = access && PROBLEMS[access];
  if (!problem) return null;
  const { openSettings } = gps;
  const ask = (): void => void askLocationAccess();
  const actions = [
    openSettings
      ? { label: 'Open settings', onPress: () => void openSettings(access) }
      : { label: 'Check again', onPress: ask },
  ];
  if (access === 'declined') actions.push({ label: 'Allow location', onPress: ask });
  // Android's quick tiles change this without the app leaving the foreground.
  if (access === 'servicesOff') actions.push({ label: 'Check again', onPress: () => void checkLocationAccess() });
  return (
    <Banner
      tone={blocksClocking(access) ? 'bad' : 'warning'}
      icon="location-outline"
      title={problem.title}
      message={webApp ? locationSteps(webApp.browser, webApp.installed.get()) : problem.remedy}
      actions={actions}
    />
  );
}
