import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { gps } from '@/services/gps';
import type { LocationAccess } from '@/services/gps.types';
import { askLocationAccess, blocksClocking, checkLocationAccess } from '@/services/position';

const DENIED = {
  title: 'Location permission is off',
  onPhone: 'Allow location in settings to clock in or out. It is read only when you clock.',
  inBrowser: 'Allow location in your browser’s settings for this site to clock in or out.',
};

const PROBLEMS: Partial<Record<LocationAccess, typeof DENIED>> = {
  denied: DENIED,
  declined: DENIED,
  servicesOff: {
    title: 'Location services are off',
    onPhone: 'Turn them on in settings to clock in or out.',
    inBrowser: 'Browsers give a position only to HTTPS pages. Ask HR for the secure address.',
  },
  approximate: {
    title: 'Precise location is off',
    onPhone: 'Turn it on in settings, or each clock event will need a note.',
    inBrowser: 'Turn it on in your browser’s settings, or each clock event will need a note.',
  },
};

/** Says what stands between the person and a good fix, and leads to where they can change it. */
export function LocationBanner({ access }: { access: LocationAccess | null }): ReactElement | null {
  const problem = access && PROBLEMS[access];
  if (!problem) return null;
  const { openSettings } = gps;
  const actions = openSettings ? [{ label: 'Open settings', onPress: () => void openSettings(access) }] : [];
  if (access === 'declined') actions.push({ label: 'Allow location', onPress: () => void askLocationAccess() });
  // A browser's settings and Android's quick tiles change without the app leaving the foreground.
  else if (!openSettings || access === 'servicesOff')
    actions.push({ label: 'Check again', onPress: () => void checkLocationAccess() });
  return (
    <Banner
      tone={blocksClocking(access) ? 'bad' : 'warning'}
      icon="location-outline"
      title={problem.title}
      message={openSettings ? problem.onPhone : problem.inBrowser}
      actions={actions}
    />
  );
}
