import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar.js';
import { useIncomingLinks } from './useIncomingLinks.js';
import { useWalletSync } from '../hooks/account/useWalletSync.js';
import { useUnreadMessageCount } from '../hooks/chat/useConversations.js';
import { useOutboxRecovery } from '../hooks/chat/useOutbox.js';
import { useCartSettlement } from '../hooks/market/useCart.js';
import {
  useNotificationSettings,
  useUnreadNotificationCount,
} from '../hooks/notifications/useNotifications.js';
import { useReminderSync } from '../hooks/notifications/useReminderSync.js';
import { ProfileScreen } from '../screens/account/ProfileScreen.js';
import { WalletScreen } from '../screens/account/WalletScreen.js';
import { ChatsScreen } from '../screens/chat/ChatsScreen.js';
import { HotPlacesScreen } from '../screens/heat/HotPlacesScreen.js';
import { HomeMapScreen } from '../screens/places/HomeMapScreen.js';

const Tab = createBottomTabNavigator();

function useChatsBadgeCount() {
  const messageCount = useUnreadMessageCount();
  const notificationCount = useUnreadNotificationCount();
  return useNotificationSettings()?.social ? messageCount + notificationCount : notificationCount;
}

/** It is mounted for as long as a member is signed in, so it also runs the member's background work. */
export function TabNavigator() {
  const chatsBadgeCount = useChatsBadgeCount();

  useIncomingLinks();
  useOutboxRecovery();
  useCartSettlement();
  useWalletSync();
  useReminderSync();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={HomeMapScreen} options={{ icon: 'map-outline' }} />
      <Tab.Screen name="Hot" component={HotPlacesScreen} options={{ icon: 'flame-outline' }} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ icon: 'chatbubbles-outline', tabBarBadge: chatsBadgeCount }}
      />
      <Tab.Screen name="Wallet" component={WalletScreen} options={{ icon: 'wallet-outline' }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person-outline' }} />
    </Tab.Navigator>
  );
}
