import { hasOverlapWithAny, listSlots, MINUTE_MS } from '@rambla/domain';
import { useMemo } from 'react';
import { SlotGrid } from './SlotGrid.js';
import {
  useSetDateBlocked,
  useSetSlotBlocked,
  useTakenIntervals,
} from '../../hooks/bookings/useCalendars.js';
import { useNow } from '../../hooks/useNow.js';
import { IconText } from '../ui/IconText.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { SwitchRow } from '../ui/SwitchRow.js';

/** Lets the provider take the local `date`, or single slots of it, off offer. */
export function BlockControls({ calendar, date }) {
  const setDateBlocked = useSetDateBlocked();
  const isDateBlocked = calendar.blockedDates.includes(date);

  return (
    <>
      <SectionHeader title="Availability" />
      <SwitchRow
        icon="ban-outline"
        title={calendar.kind === 'hourly' ? 'Block this day' : 'Block this night'}
        caption="Existing bookings stay"
        isOn={isDateBlocked}
        isDisabled={setDateBlocked.isPending}
        onChange={(isBlocked) => setDateBlocked.mutate({ calendarId: calendar.id, date, isBlocked })}
      />
      {calendar.kind === 'hourly' && !isDateBlocked && <SlotBlocks calendar={calendar} date={date} />}
    </>
  );
}

function SlotBlocks({ calendar, date }) {
  const { data: takenIntervals = [] } = useTakenIntervals(calendar.id, [date]);
  const setSlotBlocked = useSetSlotBlocked();
  const now = useNow(MINUTE_MS);
  const slots = useMemo(() => listSlots(calendar, date), [calendar, date]).map((slot) => {
    const isBlocked = hasOverlapWithAny(slot, calendar.blockedSlots);
    const isUnavailable = slot.start <= now || hasOverlapWithAny(slot, takenIntervals);
    return {
      ...slot,
      isBlocked,
      isOpen: !isBlocked && !isUnavailable,
      isDisabled: isUnavailable,
      label: `${isBlocked ? 'Unblock' : 'Block'} ${slot.clockTime}`,
    };
  });

  return (
    <>
      <IconText
        icon="information-circle-outline"
        text={slots.length > 0 ? 'Tap a time to block or unblock it.' : 'You are closed on this weekday.'}
        paddingTop="md"
        hasGutter
      />
      <SlotGrid
        slots={slots}
        onPress={({ start, isBlocked }) =>
          setSlotBlocked.mutate({ calendarId: calendar.id, start, isBlocked: !isBlocked })
        }
      />
    </>
  );
}
