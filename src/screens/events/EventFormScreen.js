import {
  createEventSchema,
  formatAmount,
  HOUR_MS,
  MAX_ATTRACTION_COUNT,
  MAX_TICKET_TYPE_COUNT,
} from '@rambla/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { MoneyField } from '../../components/payments/MoneyField.js';
import { PosterField } from '../../components/photos/PosterField.js';
import { DateTimeField } from '../../components/ui/DateTimeFields.js';
import { FieldArray } from '../../components/ui/FieldArray.js';
import { FieldPair } from '../../components/ui/FieldPair.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { NumberField } from '../../components/ui/NumberField.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSaveEvent } from '../../hooks/events/useEvents.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { createTypedAmountSchema } from '../../utils/createTypedAmountSchema.js';
import { getEveningInDays } from '../../utils/getEveningInDays.js';

function createTicketType(typeName = '') {
  return { ticketTypeId: randomUUID(), name: typeName, priceCents: '', quantity: 100 };
}

function buildInitialValues({ event, placeId, currency, timeZone }) {
  if (event) {
    const ticketTypes = event.ticketTypes.map(({ id, priceCents, ...type }) => ({
      ...type,
      ticketTypeId: id,
      priceCents: formatAmount(priceCents, currency),
    }));
    return { ...event, eventId: event.id, ticketTypes };
  }
  const startsAt = getEveningInDays(7, timeZone);
  return {
    eventId: randomUUID(),
    placeId,
    title: '',
    description: '',
    photoUrl: null,
    startsAt,
    endsAt: startsAt + 3 * HOUR_MS,
    ticketTypes: [createTicketType('General')],
    attractions: [],
  };
}

export function EventFormScreen({ navigation, route }) {
  const { event, currency, timeZone } = route.params;
  const [initialValues] = useState(() => buildInitialValues(route.params));
  const form = useSchemaForm(createEventSchema(createTypedAmountSchema(currency)), initialValues);
  const { control } = form;
  const saveEvent = useSaveEvent();

  function createAttraction() {
    const startsAt = form.getValues('attractions').at(-1)?.endsAt ?? form.getValues('startsAt');
    return { name: '', startsAt, endsAt: startsAt + HOUR_MS };
  }

  /** Adds `shiftMs` to the `endsAt` below `prefix` and, if `prefix` is empty, to every attraction's times. */
  function shiftPeriod(prefix, shiftMs) {
    const attractionPaths = form
      .getValues('attractions')
      .flatMap((_attraction, index) => [`attractions.${index}.startsAt`, `attractions.${index}.endsAt`]);
    for (const path of [`${prefix}endsAt`, ...(prefix === '' ? attractionPaths : [])]) {
      form.setValue(path, form.getValues(path) + shiftMs);
    }
  }

  const renderPeriodFields = (prefix) => (
    <>
      <DateTimeField
        control={control}
        name={`${prefix}startsAt`}
        label="Starts"
        onShift={(shiftMs) => shiftPeriod(prefix, shiftMs)}
        timeZone={timeZone}
      />
      <DateTimeField control={control} name={`${prefix}endsAt`} label="Ends" timeZone={timeZone} />
    </>
  );
  const renderTicketType = (path) => (
    <>
      <TextField
        control={control}
        name={`${path}.name`}
        label="Name"
        placeholder="General"
        returnKeyType="done"
      />
      <FieldPair>
        <MoneyField control={control} name={`${path}.priceCents`} label="Price" currency={currency} />
        <NumberField control={control} name={`${path}.quantity`} label="Quantity" />
      </FieldPair>
    </>
  );
  const renderAttraction = (path) => (
    <>
      <TextField
        control={control}
        name={`${path}.name`}
        label="Name"
        placeholder="Who or what is on?"
        returnKeyType="done"
      />
      {renderPeriodFields(`${path}.`)}
    </>
  );

  return (
    <FormLayout
      title={event ? 'Edit event' : 'New event'}
      form={form}
      mutation={saveEvent}
      submitLabel={event ? 'Save event' : 'Save as draft'}
      onSuccess={({ eventId }) =>
        event ? navigation.goBack() : navigation.replace('ManageEvent', { eventId })
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What is it called?"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What can people expect?"
        multiline
      />
      <PosterField control={control} label="Poster" />
      {renderPeriodFields('')}
      <FieldArray
        control={control}
        name="ticketTypes"
        entryLabel="Ticket type"
        maxCount={MAX_TICKET_TYPE_COUNT}
        createEntry={createTicketType}
        isEntryRequired={({ sold }) => sold > 0}
        renderFields={renderTicketType}
      />
      <FieldArray
        control={control}
        name="attractions"
        entryLabel="Attraction"
        maxCount={MAX_ATTRACTION_COUNT}
        createEntry={createAttraction}
        renderFields={renderAttraction}
      />
    </FormLayout>
  );
}
