import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { ROUTES_BY_SESSION_STATUS } from './routes.js';
import { OfflineBannerLayout } from '../components/ui/OfflineBannerLayout.js';
import { OverlayHost } from '../components/ui/OverlayHost.js';
import { useSessionStatus } from '../hooks/auth/useSession.js';
import { useSessionSync } from '../hooks/auth/useSessionSync.js';
import { useConnectionSync } from '../hooks/useConnection.js';
import { useTheme } from '../theme/ThemeProvider.js';

const Stack = createNativeStackNavigator();

function createNavigationTheme(theme) {
  const { background, accent } = theme.colors;
  return {
    ...DefaultTheme,
    dark: theme.name === 'dark',
    colors: { ...DefaultTheme.colors, background, primary: accent },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const sessionStatus = useSessionStatus();

  useSessionSync();
  useConnectionSync();

  return (
    // The key unmounts every screen and sheet of a status together with the session data that they read.
    <NavigationContainer key={sessionStatus} theme={createNavigationTheme(theme)}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <OverlayHost>
        <OfflineBannerLayout isEnabled={sessionStatus !== 'display'}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(ROUTES_BY_SESSION_STATUS[sessionStatus]).map(([routeName, screenProps]) => (
              <Stack.Screen key={routeName} name={routeName} {...screenProps} />
            ))}
          </Stack.Navigator>
        </OfflineBannerLayout>
      </OverlayHost>
    </NavigationContainer>
  );
}
