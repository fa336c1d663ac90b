import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors, type tones } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export type ToneName = keyof typeof tones;

export const TONE_ICONS: Record<ToneName, IconName> = {
  good: 'checkmark-circle',
  warning: 'warning-outline',
  bad: 'alert-circle',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the words beside it, or its button's label, say what it means. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.brandLight }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
