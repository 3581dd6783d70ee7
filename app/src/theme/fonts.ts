// The bundled Arabic fonts, each loaded when it is first shown.
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useReducer } from 'react';
import { logged } from '@/failures/log';

const FONT_FILES = {
  // tools/fonts/mendFonts.py makes these two.
  AmiriQuran: require('../../assets/fonts/AmiriQuran.ttf'),
  ScheherazadeNew: require('../../assets/fonts/Naskh.ttf'),
  ArefRuqaa: require('@expo-google-fonts/aref-ruqaa/400Regular/ArefRuqaa_400Regular.ttf'),
};

export type FontName = keyof typeof FONT_FILES;

const settled = new Set<FontName>();

/** Settles even if the font cannot be had, since the system's Arabic font still reads. */
export async function loadFont(name: FontName): Promise<void> {
  if (isLoaded(name) && settled.has(name)) return;
  await loadAsync(name, FONT_FILES[name]).catch(logged('loading a font'));
  // On the web the face is declared at once, and arrives later.
  if (typeof document !== 'undefined')
    await document.fonts.load(`1em ${name}`).catch(logged('loading a font'));
  settled.add(name);
}

/** The family to draw with: undefined until the font has loaded, or failed to. */
export function useFontFamily(name: FontName): string | undefined {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const family = settled.has(name) ? name : undefined;
  useEffect(() => {
    if (!family) void loadFont(name).then(redraw);
  }, [name, family]);
  return family;
}
