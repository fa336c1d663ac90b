import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { http } from '@/services/api';

/** A picture of the API, fetched under the session and kept off the phone's disk. `path` is below `/api`. */
export function PrivateImage({ path, ...image }: { path: string } & Omit<ImageProps, 'source'>): ReactElement {
  const source = useMemo(
    () => ({
      uri: http.getUri({ url: path }),
      headers: { Authorization: String(http.defaults.headers.common.Authorization) },
    }),
    [path],
  );
  return <Image accessible source={source} cachePolicy="memory" {...image} />;
}
