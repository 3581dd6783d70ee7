import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { lazyComponent } from '@/components/lazyComponent';
import { useTranslationNotice } from '@/components/player/useTranslationNotice';
import { focusMainList, useScrollKeys } from '@/components/scrollKeys';
import { logged } from '@/failures/log';
import { t } from '@/messages';
import { linking, type StackParams } from '@/navigation/routes';
import { communityScreen, studyScreen } from '@/screens/lazyScreens';
import { NotFoundScreen } from '@/screens/NotFound/NotFoundScreen';
import type { AppStore } from '@/store';
import { useAppStore } from '@/store/hooks';
import { loadFont } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';
import { CoverableScreen, DETACH_COVERED } from './CoverableScreen';
import { FaultBoundary } from './FaultBoundary';
import { useLanguage } from './LanguageFrame';
import { Tabs } from './Tabs';

const Reciters = lazyComponent(
  async () => (await import('@/screens/Reciters/RecitersScreen')).RecitersScreen,
);
const Translations = lazyComponent(
  async () => (await import('@/screens/Translations/TranslationsScreen')).TranslationsScreen,
);
const Downloads = lazyComponent(
  async () => (await import('@/screens/Downloads/DownloadsScreen')).DownloadsScreen,
);
const SignInScreen = communityScreen('SignInScreen');
const ProfileScreen = communityScreen('ProfileScreen');
const EditProfileScreen = communityScreen('EditProfileScreen');
const CommentsScreen = communityScreen('CommentsScreen');
const ComposeScreen = communityScreen('ComposeScreen');
const ModerationScreen = communityScreen('ModerationScreen');
const FindMembersScreen = communityScreen('FindMembersScreen');
const FollowsScreen = communityScreen('FollowsScreen');
const BlockedScreen = communityScreen('BlockedScreen');
const HiddenPostsScreen = communityScreen('HiddenPostsScreen');
const ChangePasswordScreen = communityScreen('ChangePasswordScreen');
const PoliciesScreen = communityScreen('PoliciesScreen');
const NoteScreen = studyScreen('NoteScreen');
const FoldersScreen = studyScreen('FoldersScreen');
const AddToPlanScreen = studyScreen('AddToPlanScreen');
const NewPlanScreen = studyScreen('NewPlanScreen');
const PlanScreen = studyScreen('PlanScreen');
const EditPlanScreen = studyScreen('EditPlanScreen');
const ReviewScreen = studyScreen('ReviewScreen');
const CreditsScreen = studyScreen('CreditsScreen');

const Stack = createStackNavigator<StackParams>();

const Reader = lazyComponent(
  async () => (await import('@/screens/Reader/ReaderScreen')).ReaderScreen,
);
const Player = lazyComponent(
  async () => (await import('@/screens/Player/PlayerScreen')).PlayerScreen,
);

/** After Home has painted, gets ready for the tap that opens the Reader. */
function preloadReader(store: AppStore): void {
  Reader.preload().catch(logged('preloading the Reader'));
  void loadFont(store.getState().settings.arabicFont);
}

export function Navigation() {
  const store = useAppStore();
  const { code, direction } = useLanguage();
  useTranslationNotice();
  useScrollKeys(focusMainList);
  useEffect(() => {
    const timer = setTimeout(() => preloadReader(store), 100);
    return () => clearTimeout(timer);
  }, [store]);
  const backgroundColor = usePalette().base;
  return (
    <NavigationContainer
      linking={linking}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {/* Without flex: 1 a card grows with its list, which then mounts every row. */}
      <Stack.Navigator
        // Words are read as a screen is drawn, so a new language draws every screen afresh.
        key={code}
        screenLayout={({ children, navigation, route }) => (
          <CoverableScreen>
            <FaultBoundary
              onLeave={
                route.name === 'Tabs'
                  ? undefined
                  : () => navigation.popTo('Tabs', { screen: 'Quran' })
              }
            >
              {children}
            </FaultBoundary>
          </CoverableScreen>
        )}
        screenOptions={{
          headerShown: false,
          detachPreviousScreen: DETACH_COVERED,
          cardStyle: { flex: 1, backgroundColor },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Reader" component={Reader} />
        <Stack.Screen name="Player" component={Player} />
        <Stack.Screen name="Reciters" component={Reciters} />
        <Stack.Screen name="Translations" component={Translations} />
        <Stack.Screen name="Downloads" component={Downloads} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Comments" component={CommentsScreen} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="FindMembers" component={FindMembersScreen} />
        <Stack.Screen name="Follows" component={FollowsScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
        <Stack.Screen name="HiddenPosts" component={HiddenPostsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Policies" component={PoliciesScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Folders" component={FoldersScreen} />
        <Stack.Screen name="AddToPlan" component={AddToPlanScreen} />
        <Stack.Screen name="NewPlan" component={NewPlanScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="EditPlan" component={EditPlanScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
