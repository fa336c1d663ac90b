import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { gps } from '@/services/gps';
import { serverUrl } from '@/services/serverAddress';

/** For a search that found nothing. It speaks only on a phone where none ever will. */
export function NoFixAdvice(): ReactElement | null {
  const [hopeless, setHopeless] = useState(false);
  useEffect(() => void gps.lacksPlayServices().then(setHopeless), []);
  const url = serverUrl.get();
  if (!hopeless || !url) return null;
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      title="This phone has no Google Play services"
      message={`This app cannot read a position without them. Open ${url} in the phone’s browser, add it to the home screen, and clock there.`}
      actions={[{ label: 'Open in browser', onPress: () => void Linking.openURL(url) }]}
    />
  );
}
