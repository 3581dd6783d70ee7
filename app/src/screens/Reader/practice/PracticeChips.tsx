// Says that a phrase is being looped or the text is hidden, and ends either with a tap.
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { t } from '@/messages';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { space } from '@/theme/metrics';

const IconChip = (props: ComponentProps<typeof IconButton>) => (
  <IconButton tone="control" {...props} />
);

/** `asIcons` is for the player's one line, on a screen too low for a line of their own. */
export function PracticeChips({ asIcons }: { asIcons?: boolean }) {
  const { playback } = useServices();
  const dispatch = useAppDispatch();
  const phrase = useAppSelector(({ nowPlaying }) => nowPlaying.phrase);
  const hideText = useAppSelector(({ listening }) => listening.hideText);
  if (!phrase && !hideText) return null;
  const Chip = asIcons ? IconChip : Button;
  const showText = () => dispatch(listeningChanged({ hideText: false }));
  return (
    <View style={[styles.chips, !asIcons && styles.apart]}>
      {phrase && <Chip icon="repeat" label={t('reader.endPhrase')} onPress={playback.endPhrase} />}
      {hideText && <Chip icon="eye-outline" label={t('reader.showText')} onPress={showText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'center' },
  apart: { padding: space.xs, flexWrap: 'wrap', gap: space.xs },
});
