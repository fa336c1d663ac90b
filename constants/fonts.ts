import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

const TEXT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONT_FILES = { ...TEXT_FILES, ...Ionicons.font };

/** A browser draws with the system's font until ours has arrived. */
const family = (name: keyof typeof TEXT_FILES): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};
