import { useController } from 'react-hook-form';
import { usePlatform } from '../../hooks/usePlatform.js';
import { Caption } from '../ui/Caption.js';
import { Divider } from '../ui/Divider.js';
import { Field } from '../ui/Field.js';
import { FieldPair } from '../ui/FieldPair.js';
import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const DEFAULT_OPEN_PERIOD = { start: '09:00', end: '17:00' };

/** The `openHours` of a form: any number of periods on each weekday. */
export function OpenHoursField({ control }) {
  const { DateTimeInput } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'openHours' });
  const { value: openHours, onChange } = field;

  function addPeriod(weekday) {
    const lastPeriod = openHours.findLast((period) => period.weekday === weekday);
    onChange([
      ...openHours,
      { weekday, ...(lastPeriod ? { start: lastPeriod.end, end: '00:00' } : DEFAULT_OPEN_PERIOD) },
    ]);
  }

  function renderPeriod(period, index) {
    const dayName = WEEKDAY_NAMES[period.weekday];
    const changePeriod = (changes) =>
      onChange(openHours.map((entry) => (entry === period ? { ...period, ...changes } : entry)));
    return (
      <Row key={index} gap="sm">
        <Column isFlexible>
          <FieldPair>
            <DateTimeInput
              mode="time"
              label={`${dayName} opens`}
              value={period.start}
              onChange={(start) => changePeriod({ start })}
            />
            <DateTimeInput
              mode="time"
              label={`${dayName} closes`}
              value={period.end}
              onChange={(end) => changePeriod({ end })}
            />
          </FieldPair>
        </Column>
        <IconButton
          icon="close"
          label={`Remove hours on ${dayName}`}
          variant="plain"
          onPress={() => onChange(openHours.filter((entry) => entry !== period))}
        />
      </Row>
    );
  }

  return (
    <Field label="Weekly hours" error={fieldState.error?.root ?? fieldState.error}>
      {WEEKDAY_NAMES.map((dayName, weekday) => {
        const periods = openHours.filter((period) => period.weekday === weekday);
        return (
          <Column key={dayName}>
            <Row gap="sm">
              <Column isFlexible>
                <Text variant="subtitle">{dayName}</Text>
              </Column>
              <Caption content={periods.length === 0 && 'Closed'} />
              <IconButton
                icon="add"
                label={`Add hours on ${dayName}`}
                variant="plain"
                onPress={() => addPeriod(weekday)}
              />
            </Row>
            {periods.length > 0 ? periods.map(renderPeriod) : <Divider />}
          </Column>
        );
      })}
    </Field>
  );
}
