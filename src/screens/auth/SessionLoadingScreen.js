import { ActivityIndicator, StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useTheme } from '../../theme/ThemeProvider.js';

/** Shown between a first sign-in on this phone and the arrival of the user's profile. */
export function SessionLoadingScreen() {
  const { colors } = useTheme();

  return (
    <ScreenLayout header={null}>
      <QueryFallback
        query={{}}
        skeleton={
          <ActivityIndicator
            aria-label="Signing in"
            size="large"
            color={colors.accent}
            style={StyleSheet.absoluteFill}
          />
        }
      />
    </ScreenLayout>
  );
}
