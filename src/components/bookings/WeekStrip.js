import { addToLocalDate, BOOKING_HORIZON_DAYS, formatLocalDate, listLocalDates } from '@rambla/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { PeriodPager } from './PeriodPager.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { LONG_DATE_FORMAT } from '../../utils/formatTime.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const DAYS_PER_WEEK = 7;

/** Seven local dates to choose from, starting at `today`. A date for which `isOpen` is false is struck through. */
export function WeekStrip({ today, selectedDate, canShowPast, isOpen, onSelect }) {
  const styles = useStyles(createStyles);
  const [firstDate, setFirstDate] = useState(today);
  const endDate = addToLocalDate(firstDate, DAYS_PER_WEEK);

  function stepWeek(direction) {
    setFirstDate(addToLocalDate(firstDate, direction * DAYS_PER_WEEK));
    onSelect(addToLocalDate(selectedDate, direction * DAYS_PER_WEEK));
  }

  function renderDay(date) {
    const isSelected = date === selectedDate;
    const unselectedColor = isOpen(date) ? 'textPrimary' : 'textTertiary';
    const textProps = { color: isSelected ? 'background' : unselectedColor, allowFontScaling: false };
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatLocalDate(date, LONG_DATE_FORMAT)}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        <View style={[styles.day, isOpen(date) && styles.openDay, isSelected && styles.selectedDay]}>
          <Text {...textProps} variant="label">
            {formatLocalDate(date, 'ddd')}
          </Text>
          <Text {...textProps} variant="title" isStruck={!isOpen(date)}>
            {formatLocalDate(date, 'D')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <PeriodPager
        title={formatLocalDate(selectedDate, 'MMMM YYYY')}
        unit="week"
        hasPrevious={canShowPast || firstDate > today}
        hasNext={endDate <= addToLocalDate(today, BOOKING_HORIZON_DAYS)}
        onStep={stepWeek}
      />
      <Row role="radiogroup" aria-label="Day" justify="center" paddingTop="md">
        {listLocalDates(firstDate, endDate).map(renderDay)}
      </Row>
    </>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  target: { width: '13%', paddingHorizontal: spacing.xxs },
  day: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.background,
  },
  openDay: { borderColor: colors.border },
  selectedDay: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
});
