import type { ImageStyle, StyleProp } from 'react-native';

export interface PictureProps {
  /** One with headers is fetched again whenever this object changes. */
  source: { uri: string; headers?: Record<string, string> };
  accessibilityLabel: string;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}
