import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Fade } from './Fade.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { SPACING } from '../../theme/themes.js';

/** A scrollable row of underlined `tabs`, each `{ value, label }`. It keeps the selected one centred. */
export function TabStrip({ tabs, value, onChange }) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setCentersByValue((centers) => ({ ...centers, [tab.value]: layout.x + layout.width / 2 }))
              }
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
      <Fade edge="left" width={SPACING.gutter} />
      <Fade edge="right" width={SPACING.gutter} />
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  strip: {
    borderBottomWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.stroke,
    backgroundColor: colors.accent,
  },
});
