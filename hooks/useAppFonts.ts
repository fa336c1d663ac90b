import { useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/fonts';

/** True once there is no more to wait for. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
