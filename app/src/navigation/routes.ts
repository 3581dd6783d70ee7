// Every screen's parameters, and its address on the web.
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AyahRef } from '@core/reference';
import type { ComposeSource } from '@/store/community/prefill';

export type TabParams = {
  Quran: undefined;
  Community: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reader: AyahRef;
  Player: undefined;
  Reciters: undefined;
  Translations: undefined;
  Downloads: undefined;
  SignIn: undefined;
  Profile: { uid: string };
  EditProfile: undefined;
  Comments: { postId: string };
  Compose: ComposeSource | undefined;
  Moderation: undefined;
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
          Community: 'community',
        },
      },
      Reader: { path: 'read/:surah/:ayah', parse: { surah: wholeNumber, ayah: wholeNumber } },
      Player: 'player',
      Reciters: 'reciters',
      Translations: 'translations',
      Downloads: 'downloads',
      SignIn: 'community/sign-in',
      Profile: 'community/members/:uid',
      EditProfile: 'community/edit-profile',
      Comments: 'community/posts/:postId',
      Compose: { path: 'community/share', parse: { surah: wholeNumber, ayah: wholeNumber } },
      Moderation: 'community/moderation',
      NotFound: '*',
    },
  },
};
