import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar.js';
import { useIncomingLinks } from './useIncomingLinks.js';
import { ProfileScreen } from '../screens/account/ProfileScreen.js';
import { HomeMapScreen } from '../screens/places/HomeMapScreen.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useIncomingLinks();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={HomeMapScreen} options={{ icon: 'map-outline' }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person-outline' }} />
    </Tab.Navigator>
  );
}
