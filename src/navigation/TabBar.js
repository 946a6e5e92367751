import { View } from 'react-native';
import { CountBadge } from '../components/ui/Badge.js';
import { Icon } from '../components/ui/Icon.js';
import { Row } from '../components/ui/Stack.js';
import { Text } from '../components/ui/Text.js';
import { Touchable } from '../components/ui/Touchable.js';
import { useStyles } from '../theme/ThemeProvider.js';

/** Draws each tab from its route name and its `icon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, tabBarBadge: unreadCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textTertiary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={unreadCount ? `${route.name}, ${unreadCount} unread` : route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <Text variant="label" color={color} allowFontScaling={false}>
              {route.name}
            </Text>
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
            <CountBadge count={unreadCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  bar: { borderTopWidth: sizes.hairline, borderColor: colors.divider, backgroundColor: colors.background },
  tab: { flex: 1, height: sizes.tabBar, paddingTop: spacing.sm, alignItems: 'center', gap: spacing.xxs },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.full },
  selectedDot: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.xs },
});
