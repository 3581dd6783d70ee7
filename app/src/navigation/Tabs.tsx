// The bottom tabs, in the order Quran, Search, Memorize, Community, Settings.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { communityScreen } from './community';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const CommunityScreen = communityScreen('CommunityScreen');

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Quran" component={HomeScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}
