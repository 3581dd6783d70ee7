// Opens a typed place. A plain reference needs no more code; names load when the field is entered.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { parseRef, type AyahRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { logged } from '@/failures/log';
import { t } from '@/messages';

const loadNames = () => import('../studyScreens');

export function QuickJump() {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const [names, setNames] = useState<Awaited<ReturnType<typeof loadNames>>>();
  const prepare = () => void loadNames().then(setNames, logged('loading the surah names'));

  function open(ref?: AyahRef) {
    if (!ref) return setRefusal(t('failures.no_such_ayah'));
    setTyped('');
    Keyboard.dismiss();
    navigation.navigate('Reader', ref);
  }

  function jump() {
    const ref = parseRef(typed);
    // Only digits and separators: no name could make it a place.
    if (ref || /^[\d\s:]*$/.test(typed)) return open(ref ?? undefined);
    loadNames().then(
      ({ findPlaces }) => open(findPlaces(typed)[0]?.opens),
      () => setRefusal(t('common.screenNotLoaded')),
    );
  }

  return (
    <>
      <TextField
        testID="quick-jump"
        label={t('search.jump.field')}
        hideLabel
        placeholder={t('search.jump.example')}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onFocus={prepare}
        onChangeText={(text) => {
          setTyped(text);
          setRefusal(undefined);
          if (!names) prepare();
        }}
        onSubmitEditing={jump}
        error={refusal}
        trailing={<IconButton icon="arrow-forward" label={t('search.jump.go')} onPress={jump} />}
      />
      {names && <names.PlaceSuggestions typed={typed} onOpen={open} />}
    </>
  );
}
