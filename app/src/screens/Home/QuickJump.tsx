import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { NO_SUCH_AYAH, parseRef } from '@core/reference';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

export function QuickJump() {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);

  function jump() {
    const ref = parseRef(typed);
    setRefused(!ref);
    if (!ref) return;
    setTyped('');
    Keyboard.dismiss();
    navigation.navigate('Reader', ref);
  }

  return (
    <TextField
      testID="quick-jump"
      label="Go to an ayah"
      hideLabel
      placeholder="Go to an ayah, like 2:255"
      keyboardType="numbers-and-punctuation"
      returnKeyType="go"
      submitBehavior="submit"
      blurOnSubmit={false}
      autoCorrect={false}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        setRefused(false);
      }}
      onSubmitEditing={jump}
      error={refused ? NO_SUCH_AYAH : null}
      trailing={<IconButton icon="arrow-forward" label="Go" onPress={jump} />}
    />
  );
}
