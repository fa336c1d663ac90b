import { FONT_FILES } from '@/constants/fonts';

for (const [family, address] of Object.entries(FONT_FILES))
  document.fonts.add(new FontFace(family, `url(${JSON.stringify(address)})`));

/** A browser fetches each font when it first needs it, and nothing waits for that. */
export const useAppFonts = (): boolean => true;
