// A page downloads its font, so it gets only the icons in use. tools/buildIcons.ts picks them.
import createIconSet from '@expo/vector-icons/createIconSet';
import type Whole from '@expo/vector-icons/Ionicons';

export const Ionicons: typeof Whole = createIconSet(
  require('../../assets/generated/icons.json'),
  'ionicons',
  require('../../assets/generated/icons.ttf'),
);
