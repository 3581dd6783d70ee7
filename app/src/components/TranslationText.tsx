// A translation, in the listener's size for translations and in its own direction.
import type { ComponentProps } from 'react';
import { useAppSelector } from '@/store/hooks';
import { useScaledType } from '@/theme/useScaledType';
import { AppText } from './AppText';
import { flush } from './flush';
import { inLanguage } from './inLanguage';

interface Props extends ComponentProps<typeof AppText> {
  /** Without it, the text is the interface's own. */
  edition?: { language: string; direction: 'ltr' | 'rtl' };
}

export function useTranslationType(direction?: 'ltr' | 'rtl') {
  const size = useAppSelector(({ settings }) => settings.translationSize);
  // Arabic-script and Thaana letters are smaller and stack higher than Latin ones.
  const rtl = direction === 'rtl';
  return useScaledType(rtl ? size + 2 : size, rtl ? 1.9 : 1.55);
}

export function TranslationText({ edition, style, ...rest }: Props) {
  const type = useTranslationType(edition?.direction);
  return (
    <AppText
      {...(edition && inLanguage(edition.language, edition.direction))}
      allowFontScaling={false}
      {...rest}
      style={[edition && flush[edition.direction], type, style]}
    />
  );
}
