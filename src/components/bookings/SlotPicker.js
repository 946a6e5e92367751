import {
  addToLocalDate,
  getLocalDate,
  hasOverlapWithAny,
  isDateOffered,
  isSlotOffered,
  listLocalDates,
  listOpenHours,
  listSlots,
} from '@rambla/domain';
import { useMemo, useState } from 'react';
import { BookingControls } from './BookingControls.js';
import { CalendarRow } from './CalendarRow.js';
import { SlotGrid } from './SlotGrid.js';
import { WeekStrip } from './WeekStrip.js';
import { useTakenIntervals } from '../../hooks/bookings/useCalendars.js';
import { formatPlacePeriod, getForeignZoneName } from '../../utils/formatTime.js';
import { EmptyView } from '../ui/EmptyView.js';
import { IconText } from '../ui/IconText.js';
import { QueryView } from '../ui/QueryView.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { CardSkeleton } from '../ui/Skeleton.js';

/** Returns the first date of the week from `today` on which `calendar` still offers a slot, or `today`. */
function findFirstOfferedDate(calendar, today, now) {
  const hasOfferedSlot = (date) =>
    isDateOffered(calendar, date, today) &&
    listSlots(calendar, date).some((slot) => isSlotOffered(calendar, slot, now));
  return listLocalDates(today, addToLocalDate(today, 1, 'week')).find(hasOfferedSlot) ?? today;
}

export function SlotPicker({ calendar, checkout, now }) {
  const today = getLocalDate(now, calendar.timeZone);
  const [date, setDate] = useState(() => findFirstOfferedDate(calendar, today, now));
  const [selectedStart, setSelectedStart] = useState(null);
  const takenQuery = useTakenIntervals(calendar.id, [date]);
  const daySlots = useMemo(() => listSlots(calendar, date), [calendar, date]);
  const isOpenDate = (localDate) =>
    isDateOffered(calendar, localDate, today) && listOpenHours(calendar, localDate).length > 0;
  const zoneName = getForeignZoneName(now, calendar.timeZone);

  const slots = daySlots.map((slot) => {
    // During checkout it is the user's own reservation that takes the slot.
    const isHeldByUser = slot.start === selectedStart && checkout.status !== 'idle';
    const isOpen =
      isHeldByUser ||
      (isOpenDate(date) &&
        isSlotOffered(calendar, slot, now) &&
        !hasOverlapWithAny(slot, takenQuery.data ?? []));
    return { ...slot, isOpen, isDisabled: !isOpen, isSelected: isOpen && slot.start === selectedStart };
  });
  const { start, end } = slots.find(({ isSelected }) => isSelected) ?? {};
  const choice = start
    ? {
        selection: { start },
        startTime: start,
        unitCount: 1,
        summary: formatPlacePeriod(start, end, calendar.timeZone),
      }
    : null;

  function renderSlots() {
    if (!slots.some(({ isOpen }) => isOpen)) {
      return <EmptyView title="No open times" message="Try another day." isCompact />;
    }
    return <SlotGrid slots={slots} onPress={(slot) => setSelectedStart(slot.start)} />;
  }

  return (
    <ScrollContent
      footer={
        <BookingControls
          calendar={calendar}
          checkout={checkout}
          choice={choice}
          prompt="Choose a time"
          now={now}
        />
      }
    >
      <CalendarRow calendar={calendar} />
      <WeekStrip today={today} selectedDate={date} isOpen={isOpenDate} onSelect={setDate} />
      {zoneName && (
        <IconText icon="earth-outline" text={`Times are in ${zoneName}.`} paddingTop="md" hasGutter />
      )}
      <QueryView query={takenQuery} skeleton={<CardSkeleton aspectRatio={3} />}>
        {renderSlots}
      </QueryView>
    </ScrollContent>
  );
}
