import type { Ayah } from '@/quran/surahText';
import type { Extent } from '../../following/Viewport';

export interface Placed {
  height: number;
  /** The lines of each ayah, from the top of the paragraph. */
  runs: Extent[];
}

export interface ParagraphProps {
  ayahs: Ayah[];
  /** The ayah whose translation was asked for by a tap. */
  chosen: number | null;
  onChoose(ayah: number): void;
  /** Called whenever the lines have been broken anew. */
  onPlaced(placed: Placed): void;
}
