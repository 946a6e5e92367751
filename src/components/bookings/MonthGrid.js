import { addToLocalDate, formatLocalDate, getWeekdayIndex, listLocalDates } from '@rambla/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';
import { LONG_DATE_FORMAT } from '../../utils/formatTime.js';
import { Column, Row } from '../ui/Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The month that begins on `firstDate`, with the range from `startDate` to `endDate` marked; either can be null. */
export function MonthGrid({ firstDate, startDate, endDate, canSelect, onSelect }) {
  const styles = useStyles(createStyles);
  const dates = listLocalDates(firstDate, addToLocalDate(firstDate, 1, 'month'));
  const weeks = chunk([...Array(getWeekdayIndex(firstDate)).fill(null), ...dates], WEEKDAY_LABELS.length);

  function renderDay(date) {
    const isEdge = date === startDate || date === endDate;
    const isInRange = endDate !== null && date >= startDate && date <= endDate;
    const isEnabled = isEdge || canSelect(date);
    const unselectedColor = isEnabled ? 'textPrimary' : 'textTertiary';
    return (
      <Touchable
        label={formatLocalDate(date, LONG_DATE_FORMAT)}
        aria-selected={isEdge}
        isDisabled={!isEnabled}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isInRange && styles.range,
          date === startDate && styles.rangeStart,
          date === endDate && styles.rangeEnd,
        ]}
      >
        <View style={[styles.disc, isEdge && styles.edgeDisc]}>
          <Text
            variant={isEnabled ? 'button' : 'body'}
            color={isEdge ? 'onAccent' : unselectedColor}
            isStruck={!isEnabled}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatLocalDate(date, 'D')}
          </Text>
        </View>
      </Touchable>
    );
  }

  const renderRow = (rowKey, renderCell) => (
    <Row key={rowKey} justify="center">
      {WEEKDAY_LABELS.map((label, index) => (
        <View key={label} style={styles.cell}>
          {renderCell(index)}
        </View>
      ))}
    </Row>
  );

  return (
    <Column gap="xs" paddingTop="md">
      {renderRow('labels', (index) => (
        <Text variant="label" color="textTertiary" align="center" allowFontScaling={false}>
          {WEEKDAY_LABELS[index]}
        </Text>
      ))}
      {weeks.map((week) => renderRow(week.at(-1), (index) => week[index] && renderDay(week[index])))}
    </Column>
  );
}

const createStyles = ({ colors, tones, radii, sizes }) => ({
  cell: { width: '13%', minWidth: sizes.touchTarget },
  day: { alignItems: 'center' },
  range: { backgroundColor: tones.accent.fill },
  rangeStart: { borderTopLeftRadius: radii.full, borderBottomLeftRadius: radii.full },
  rangeEnd: { borderTopRightRadius: radii.full, borderBottomRightRadius: radii.full },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  edgeDisc: { backgroundColor: colors.accent },
});
