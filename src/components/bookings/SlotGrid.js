import { groupBy } from 'es-toolkit/array/groupBy';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Row } from '../ui/Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function getDayPartName({ clockTime }) {
  if (clockTime < '12:00') {
    return 'Morning';
  }
  return clockTime < '18:00' ? 'Afternoon' : 'Evening';
}

/** `slots` by part of the day. Each is a slot with `isOpen`, `isDisabled`, and optionally `isSelected` and a `label`. */
export function SlotGrid({ slots, onPress }) {
  const styles = useStyles(createStyles);

  function renderSlot(slot) {
    const { clockTime, label, isOpen, isSelected, isDisabled } = slot;
    const unselectedColor = isOpen ? 'textPrimary' : 'textTertiary';
    return (
      <View key={clockTime} style={styles.cell}>
        <Touchable
          label={label}
          aria-selected={isSelected}
          isDisabled={isDisabled}
          onPress={() => onPress(slot)}
          style={[!isDisabled && styles.slot, isSelected && styles.selectedSlot]}
        >
          <Text
            variant={isOpen ? 'button' : 'body'}
            color={isSelected ? 'onAccent' : unselectedColor}
            align="center"
            isStruck={!isOpen}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {clockTime}
          </Text>
        </Touchable>
      </View>
    );
  }

  return Object.entries(groupBy(slots, getDayPartName)).map(([partName, partSlots]) => (
    <Fragment key={partName}>
      <SectionHeader title={partName} detail={`${partSlots.filter(({ isOpen }) => isOpen).length} open`} />
      <Row isWrapping style={styles.grid}>
        {partSlots.map(renderSlot)}
      </Row>
    </Fragment>
  ));
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  grid: { paddingHorizontal: spacing.gutter - spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  slot: { borderRadius: radii.full, borderWidth: sizes.hairline, borderColor: colors.border },
  selectedSlot: { borderRadius: radii.full, borderColor: colors.accent, backgroundColor: colors.accent },
});
