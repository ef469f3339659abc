import mathFontAsset from '@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';

/** Addresses that a page in an `HtmlView` can load. Without one it uses the system's typeface. */
export interface PageFonts {
  regular?: string;
  semibold?: string;
  math?: string;
}

const SYSTEM_FONTS: PageFonts = {};

let withMathFont: PageFonts | undefined;

/** A phone's web view cannot open the app's assets, so the file goes into the page. */
async function loadMathFont(): Promise<PageFonts> {
  const { localUri } = await Asset.fromModule(mathFontAsset).downloadAsync();
  if (localUri === null) return SYSTEM_FONTS;
  withMathFont = { math: `data:font/woff2;base64,${await new File(localUri).base64()}` };
  return withMathFont;
}

/** Brackets and roots stretch only with a font made for formulas, which Android lacks. */
export function usePageFonts({ hasMath }: { hasMath: boolean }): PageFonts {
  const [fonts, setFonts] = useState(withMathFont ?? SYSTEM_FONTS);
  useEffect(() => {
    if (!hasMath || fonts.math) return;
    // Formulas stay readable in the system's typeface.
    loadMathFont().then(setFonts, () => undefined);
  }, [hasMath, fonts]);
  return hasMath ? fonts : SYSTEM_FONTS;
}
