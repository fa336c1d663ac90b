import { useMemo, type ReactElement } from 'react';
import { Picture } from '@/components/ui/Picture';
import type { PictureProps } from '@/components/ui/Picture.types';
import { http } from '@/services/api';

/** A picture of the API, fetched under the session and kept off the phone's disk. `path` is below `/api`. */
export function PrivateImage({ path, ...image }: { path: string } & Omit<PictureProps, 'source'>): ReactElement {
  const source = useMemo(
    () => ({
      uri: http.getUri({ url: path }),
      headers: { Authorization: String(http.defaults.headers.common.Authorization) },
    }),
    [path],
  );
  return <Picture source={source} {...image} />;
}
