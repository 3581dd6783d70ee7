// Every screen's parameters, and its address on the web.
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AyahRef } from '@core/reference';
import type { ComposeSource } from '@/community/draft';
import type { SessionKind } from '@/study/items';

export type TabParams = {
  Quran: undefined;
  Search: undefined;
  Memorize: undefined;
  Community: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reader: AyahRef;
  /** With where Play would start, when that is not playback's own place. */
  Player: AyahRef | undefined;
  Reciters: AyahRef | undefined;
  Translations: { tab: 'Audio' } | undefined;
  /** With a surah of the current reciter, to be listed first. */
  Downloads: { surah: number } | undefined;
  SignIn: undefined;
  Profile: { uid: string };
  EditProfile: undefined;
  Comments: { postId: string };
  Compose: ComposeSource | undefined;
  Moderation: undefined;
  FindMembers: undefined;
  Follows: { uid: string; list: 'followers' | 'following' };
  Blocked: undefined;
  HiddenPosts: undefined;
  ChangePassword: undefined;
  Policies: undefined;
  Note: AyahRef & { id?: string };
  Folders: AyahRef;
  AddToPlan: AyahRef;
  NewPlan: AyahRef | undefined;
  Plan: { planId: string };
  EditPlan: { planId: string };
  Review: { planId: string; kind?: SessionKind; from?: string };
  Credits: undefined;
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
const ayahParams = { surah: wholeNumber, ayah: wholeNumber };

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['quranaudio://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Quran: '',
          Search: 'search',
          Memorize: 'memorize',
          Community: 'community',
          Settings: 'settings',
        },
      },
      Reader: { path: 'read/:surah/:ayah', parse: ayahParams },
      Player: 'player',
      Reciters: 'reciters',
      Translations: 'translations',
      Downloads: { path: 'downloads', parse: ayahParams },
      SignIn: 'community/sign-in',
      Profile: 'community/members/:uid',
      EditProfile: 'community/edit-profile',
      Comments: 'community/posts/:postId',
      Compose: { path: 'community/share', parse: ayahParams },
      Moderation: 'community/moderation',
      FindMembers: 'community/members',
      Follows: 'community/members/:uid/:list(followers|following)',
      Blocked: 'community/blocked',
      HiddenPosts: 'community/hidden-posts',
      ChangePassword: 'community/password',
      Policies: 'privacy',
      Note: { path: 'note/:surah/:ayah', parse: ayahParams },
      Folders: { path: 'bookmark/:surah/:ayah', parse: ayahParams },
      AddToPlan: { path: 'memorize/add/:surah/:ayah', parse: ayahParams },
      NewPlan: { path: 'memorize/new', parse: ayahParams },
      Plan: 'memorize/plans/:planId',
      EditPlan: 'memorize/plans/:planId/edit',
      Review: 'memorize/plans/:planId/session',
      Credits: 'credits',
      NotFound: '*',
    },
  },
};
