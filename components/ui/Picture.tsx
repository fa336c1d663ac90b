import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { PictureProps } from './Picture.types';

/** Kept off the phone's disk. */
export function Picture(props: PictureProps): ReactElement {
  return <Image accessible cachePolicy="memory" {...props} />;
}
