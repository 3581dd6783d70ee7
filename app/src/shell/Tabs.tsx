// The bottom tabs, in the order Quran, Search, Memorize, Community, Settings.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import type { TabParams } from '@/navigation/routes';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { communityScreen, studyScreen } from '@/screens/lazyScreens';
import { CoverableScreen } from './CoverableScreen';
import { FaultBoundary } from './FaultBoundary';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const SearchScreen = studyScreen('SearchScreen');
const MemorizeScreen = studyScreen('MemorizeScreen');
const CommunityScreen = communityScreen('CommunityScreen');
const SettingsScreen = studyScreen('SettingsScreen');

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useReminderTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <CoverableScreen>
          <FaultBoundary>{children}</FaultBoundary>
        </CoverableScreen>
      )}
      // On the web the bar comes first, so that Tab reaches it before a list. It draws itself last.
      screenOptions={{
        headerShown: false,
        tabBarPosition: Platform.OS === 'web' ? 'top' : 'bottom',
      }}
    >
      <Tab.Screen name="Quran" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Memorize" component={MemorizeScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
