import { formatInTimeZone, getLocalDate, getZonedTime } from '@rambla/domain';
import { useController } from 'react-hook-form';
import { Field } from './Field.js';
import { FieldPair } from './FieldPair.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { getForeignZoneName, TIME_FORMAT } from '../../utils/formatTime.js';

/** The field `name` of a form, in epoch milliseconds, edited as a date and a time in `timeZone`. `onShift` gets each change in milliseconds. */
export function DateTimeField({ control, name, label, timeZone, onShift }) {
  const { DateTimeInput } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const localDate = getLocalDate(value, timeZone);
  const clockTime = formatInTimeZone(value, timeZone, TIME_FORMAT);

  function changeTime(nextDate, nextClockTime) {
    const nextValue = getZonedTime(nextDate, nextClockTime, timeZone);
    onShift?.(nextValue - value);
    onChange(nextValue);
  }

  return (
    <Field label={label} detail={getForeignZoneName(value, timeZone)} error={fieldState.error}>
      <FieldPair>
        <DateTimeInput
          mode="date"
          label={`${label}, date`}
          value={localDate}
          onChange={(date) => changeTime(date, clockTime)}
        />
        <DateTimeInput
          mode="time"
          label={`${label}, time`}
          value={clockTime}
          onChange={(time) => changeTime(localDate, time)}
        />
      </FieldPair>
    </Field>
  );
}

/** The field `name` of a form as "HH:mm". */
export function ClockTimeField({ control, name, label }) {
  const { DateTimeInput } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;

  return (
    <Field label={label} error={fieldState.error}>
      <DateTimeInput mode="time" label={label} value={value} onChange={onChange} />
    </Field>
  );
}
