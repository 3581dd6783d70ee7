import { useCallback, useEffect, useState } from 'react';
import { splitWords } from '@core/words';
import type { Ayah } from '@/quran/surahText';

const PEEK_MS = { least: 2500, perWord: 100 };

/** Shows one hidden ayah for about as long as it takes to find one's place in it. */
export function usePeek() {
  const [shown, setShown] = useState<{ ayah: Ayah } | null>(null);
  useEffect(() => {
    if (!shown) return;
    const words = splitWords(shown.ayah.textArabic).length;
    const timer = setTimeout(() => setShown(null), PEEK_MS.least + words * PEEK_MS.perWord);
    return () => clearTimeout(timer);
  }, [shown]);
  const peek = useCallback((ayah: Ayah) => setShown({ ayah }), []);
  return { peeked: shown?.ayah.ayah ?? null, peek };
}
