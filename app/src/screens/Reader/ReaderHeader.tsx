import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { getSurah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { isRightToLeft } from '@/messages/language';
import { surahName } from '@/messages/places';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settings';

/** Narrower than this, the buttons leave room for one name only. */
const ROOM_FOR_BOTH_NAMES = 380;

interface Props {
  surah: number;
  onFullScreen(on: true): void;
}

export const ReaderHeader = memo(function ReaderHeader({ surah, onFullScreen }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const other = useAppSelector(({ settings }) =>
    settings.readerLayout === 'cards' ? 'flowing' : 'cards',
  );
  const { width, fontScale } = useWindowDimensions();
  return (
    <Header
      title={surahName(surah)}
      calligraphy={isRightToLeft()}
      titleAside={
        !isRightToLeft() &&
        width / fontScale >= ROOM_FOR_BOTH_NAMES && (
          <ArabicTitle size={22}>{getSurah(surah).nameArabic}</ArabicTitle>
        )
      }
      actions={
        <>
          <IconButton
            testID="reader-layout"
            icon={other === 'flowing' ? 'book-outline' : 'list-outline'}
            size={24}
            label={t(`reader.showAs.${other}`)}
            onPress={() => dispatch(settingsChanged({ readerLayout: other }))}
          />
          <IconButton
            icon="expand-outline"
            size={24}
            label={t('reader.fullScreen')}
            onPress={() => onFullScreen(true)}
          />
          <IconButton
            icon="language"
            size={24}
            label={t('reader.translations')}
            onPress={() => navigation.navigate('Translations')}
          />
        </>
      }
    />
  );
});
