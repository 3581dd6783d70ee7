import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { NotFoundScreen } from '@/screens/NotFound/NotFoundScreen';
import { usePalette } from '@/theme/usePalette';
import { linking, type StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackParams>();

export function Navigation() {
  const backgroundColor = usePalette().base;
  return (
    <NavigationContainer linking={linking} documentTitle={{ formatter: () => 'Quran Audio' }}>
      {/* Without flex: 1 a card grows with its list, which then mounts every row. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1, backgroundColor } }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
