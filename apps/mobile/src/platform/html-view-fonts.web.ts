import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import mathFontAsset from '@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2';
import type * as Native from './html-view-fonts';

// In the web build an asset is its address, and a browser fetches only the fonts that a page uses.
const FONTS: Native.PageFonts = {
  regular: String(Inter_400Regular),
  semibold: String(Inter_600SemiBold),
  math: String(mathFontAsset),
};

export const usePageFonts: typeof Native.usePageFonts = () => FONTS;
