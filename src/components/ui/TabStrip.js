import { ScrollView, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** A scrollable row of underlined `tabs`, each `{ value, label }`. */
export function TabStrip({ tabs, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
            >
              <Text
                variant="button"
                color={isSelected ? 'textPrimary' : 'textTertiary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {tab.label}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  strip: {
    borderBottomWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.stroke,
    backgroundColor: colors.accent,
  },
});
