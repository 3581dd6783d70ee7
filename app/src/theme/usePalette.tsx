import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { THEME_COLORS } from '@/store/settings';
import { createPalette } from './palette';

const PaletteContext = createContext(createPalette(THEME_COLORS[0], false));

export function PaletteProvider({ children }: { children: ReactNode }) {
  const color = useAppSelector((state) => state.settings.themeColor);
  const mode = useAppSelector((state) => state.settings.themeMode);
  const system = useColorScheme();
  const dark = (mode === 'system' ? system : mode) === 'dark';
  const palette = useMemo(() => createPalette(color, dark), [color, dark]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => useContext(PaletteContext);
