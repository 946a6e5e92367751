import { createCalendarSchema, formatAmount } from '@rambla/domain';
import { range } from 'es-toolkit/math/range';
import { useWatch } from 'react-hook-form';
import { DEFAULT_OPEN_PERIOD, OpenHoursField } from '../../components/bookings/OpenHoursField.js';
import { MoneyField } from '../../components/payments/MoneyField.js';
import { ChipsField } from '../../components/ui/ChipsField.js';
import { ClockTimeField } from '../../components/ui/DateTimeFields.js';
import { FieldPair } from '../../components/ui/FieldPair.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { NumberField } from '../../components/ui/NumberField.js';
import { OptionCardsField } from '../../components/ui/OptionCardsField.js';
import { SwitchField } from '../../components/ui/SwitchField.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSaveCalendar } from '../../hooks/bookings/useCalendars.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { createTypedAmountSchema } from '../../utils/createTypedAmountSchema.js';

const KIND_OPTIONS = [
  { value: 'hourly', icon: 'time-outline', label: 'Hourly', caption: 'One chair, by slot' },
  { value: 'daily', icon: 'bed-outline', label: 'Daily', caption: 'One room, by night' },
];

const MODE_OPTIONS = [
  { value: 'payment', icon: 'card-outline', label: 'Payment' },
  { value: 'request', icon: 'mail-outline', label: 'Requests' },
];

const NEW_CALENDAR_VALUES = {
  kind: 'hourly',
  title: '',
  priceCents: '',
  bookingModes: ['payment', 'request'],
  active: true,
  slotMinutes: 30,
  noticeHours: 1,
  openHours: range(5).map((weekday) => ({ weekday, ...DEFAULT_OPEN_PERIOD })),
  arrivalTime: '15:00',
  departureTime: '11:00',
  minNights: 1,
};

export function CalendarFormScreen({ route }) {
  const { placeId, currency, calendar } = route.params;
  const newCalendarId = useRandomId();
  const initialValues = calendar
    ? { ...calendar, calendarId: calendar.id, priceCents: formatAmount(calendar.priceCents, currency) }
    : { ...NEW_CALENDAR_VALUES, calendarId: newCalendarId, placeId };
  const form = useSchemaForm(createCalendarSchema(createTypedAmountSchema(currency)), initialValues);
  const { control } = form;
  const isHourly = useWatch({ control, name: 'kind' }) === 'hourly';
  const saveCalendar = useSaveCalendar();

  return (
    <FormLayout
      title={calendar ? 'Edit calendar' : 'New calendar'}
      form={form}
      mutation={saveCalendar}
      submitLabel="Save calendar"
    >
      {!calendar && <OptionCardsField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={isHourly ? 'Haircut' : 'River view room'}
        returnKeyType="done"
      />
      <MoneyField
        control={control}
        name="priceCents"
        label={isHourly ? 'Price of a slot' : 'Price of a night'}
        currency={currency}
      />
      <ChipsField
        control={control}
        name="bookingModes"
        label="You accept"
        hint="A payment confirms at once. A request waits for you and is paid in person."
        options={MODE_OPTIONS}
      />
      {isHourly ? <HourlyFields control={control} /> : <DailyFields control={control} />}
      {calendar && (
        <SwitchField
          control={control}
          name="active"
          title="Open for booking"
          caption="No edit changes an existing booking"
        />
      )}
    </FormLayout>
  );
}

function HourlyFields({ control }) {
  return (
    <>
      <FieldPair>
        <NumberField control={control} name="slotMinutes" label="Slot (minutes)" />
        <NumberField control={control} name="noticeHours" label="Notice (hours)" />
      </FieldPair>
      <OpenHoursField control={control} />
    </>
  );
}

function DailyFields({ control }) {
  return (
    <>
      <FieldPair>
        <ClockTimeField control={control} name="arrivalTime" label="Arrive from" />
        <ClockTimeField control={control} name="departureTime" label="Leave by" />
      </FieldPair>
      <NumberField control={control} name="minNights" label="Minimum nights" />
    </>
  );
}
