import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PictureProps } from './Picture.types';

/** An `<img>` sends no headers, so a picture that needs them is fetched first. */
function useAddress({ uri, headers }: PictureProps['source']): string | undefined {
  const [fetched, setFetched] = useState<string>();
  useEffect(() => {
    if (!headers) return undefined;
    const leaving = new AbortController();
    void (async () => {
      const reply = await fetch(uri, { headers, signal: leaving.signal });
      if (!reply.ok) return;
      const address = URL.createObjectURL(await reply.blob());
      leaving.signal.addEventListener('abort', () => URL.revokeObjectURL(address));
      setFetched(address);
    })().catch(() => undefined);
    return () => leaving.abort();
  }, [uri, headers]);
  return headers ? fetched : uri;
}

// expo-image's web half is 12 kB of transitions and placeholders, none of which the app uses.
export function Picture({ source, accessibilityLabel, contentFit = 'cover', style }: PictureProps): ReactElement {
  const src = useAddress(source);
  const fill = { width: '100%', height: '100%', borderRadius: 'inherit', objectFit: contentFit };
  return <View style={style}>{src ? <img src={src} alt={accessibilityLabel} style={fill} /> : null}</View>;
}
