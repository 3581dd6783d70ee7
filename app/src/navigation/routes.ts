// Every screen's parameters, and its address on the web.
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AyahRef } from '@core/reference';

export type TabParams = {
  Quran: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reader: AyahRef;
  Player: undefined;
  Reciters: undefined;
  Translations: undefined;
  Downloads: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

const wholeNumber = (text: string) => (/^\d+$/.test(text) ? Number(text) : 0);

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['quranaudio://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Quran: '',
        },
      },
      Reader: { path: 'read/:surah/:ayah', parse: { surah: wholeNumber, ayah: wholeNumber } },
      Player: 'player',
      Reciters: 'reciters',
      Translations: 'translations',
      Downloads: 'downloads',
      NotFound: '*',
    },
  },
};
