import {
  addToLocalDate,
  BOOKING_HORIZON_DAYS,
  formatLocalDate,
  getLocalDate,
  getMonthKey,
  getStayInterval,
  getZonedTime,
  hasOverlapWithAny,
  isDateOffered,
  listLocalDates,
  MAX_NIGHT_COUNT,
} from '@rambla/domain';
import { useState } from 'react';
import { BookingControls } from './BookingControls.js';
import { CalendarRow } from './CalendarRow.js';
import { MonthGrid } from './MonthGrid.js';
import { PeriodPager } from './PeriodPager.js';
import { useTakenIntervals } from '../../hooks/bookings/useCalendars.js';
import { describeStay } from '../../utils/describeBooking.js';
import { formatCount, formatPrice } from '../../utils/formatText.js';
import { DATE_FORMAT, getForeignZoneName } from '../../utils/formatTime.js';
import { Card } from '../ui/Card.js';
import { QueryView } from '../ui/QueryView.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { CardSkeleton } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';
import { SummaryRow } from '../ui/SummaryRow.js';

const NO_DATES = { arrivalDate: null, departureDate: null };

function buildChoice(calendar, selection) {
  const { arrivalDate, departureDate } = selection;
  const unitCount = listLocalDates(arrivalDate, departureDate).length;
  const startTime = getZonedTime(arrivalDate, calendar.arrivalTime, calendar.timeZone);
  return { selection, startTime, unitCount, summary: describeStay(arrivalDate, departureDate, unitCount) };
}

export function StayPicker({ calendar, checkout, now }) {
  const today = getLocalDate(now, calendar.timeZone);
  const zoneName = getForeignZoneName(now, calendar.timeZone);
  const [monthStart, setMonthStart] = useState(`${getMonthKey(today)}-01`);
  const [selection, setSelection] = useState(NO_DATES);
  const { arrivalDate, departureDate } = selection;
  // A stay can span months, so every month from the arrival on is read.
  const takenQuery = useTakenIntervals(calendar.id, [
    monthStart,
    ...(arrivalDate ? listLocalDates(arrivalDate, departureDate ?? monthStart) : []),
  ]);

  const isNightOpen = (date) =>
    isDateOffered(calendar, date, today) &&
    !hasOverlapWithAny(getStayInterval(date, addToLocalDate(date, 1)), takenQuery.data ?? []);
  function canLeaveOn(date) {
    const nights = arrivalDate ? listLocalDates(arrivalDate, date) : [];
    return (
      nights.length >= calendar.minNights && nights.length <= MAX_NIGHT_COUNT && nights.every(isNightOpen)
    );
  }
  const isNextDeparture = (date) => !departureDate && canLeaveOn(date);
  const isChoosingDeparture = arrivalDate && !departureDate;
  const isStayTooShort = (date) =>
    isChoosingDeparture && date > arrivalDate && date < addToLocalDate(arrivalDate, calendar.minNights);

  function selectDate(date) {
    if (isNextDeparture(date)) {
      setSelection({ arrivalDate, departureDate: date });
    } else {
      setSelection(
        date !== arrivalDate && isNightOpen(date) ? { arrivalDate: date, departureDate: null } : NO_DATES,
      );
    }
  }

  // During checkout it is the user's own reservation that takes the nights.
  const choice =
    departureDate && (checkout.status !== 'idle' || canLeaveOn(departureDate))
      ? buildChoice(calendar, selection)
      : null;
  const prompt = isChoosingDeparture ? 'Choose the day you leave' : 'Choose the day you arrive';
  const describeDay = (date, timeText) =>
    date ? `${formatLocalDate(date, DATE_FORMAT)}, ${timeText}` : timeText;

  return (
    <ScrollContent
      footer={
        <BookingControls calendar={calendar} checkout={checkout} choice={choice} prompt={prompt} now={now} />
      }
    >
      <CalendarRow calendar={calendar} />
      <PeriodPager
        title={formatLocalDate(monthStart, 'MMMM YYYY')}
        unit="month"
        hasPrevious={monthStart > today}
        hasNext={addToLocalDate(monthStart, 1, 'month') <= addToLocalDate(today, BOOKING_HORIZON_DAYS)}
        onStep={(direction) => setMonthStart(addToLocalDate(monthStart, direction, 'month'))}
      />
      <QueryView query={takenQuery} skeleton={<CardSkeleton aspectRatio={1.7} />}>
        {() => (
          <MonthGrid
            firstDate={monthStart}
            startDate={arrivalDate}
            endDate={departureDate}
            canSelect={(date) => !isStayTooShort(date) && (isNightOpen(date) || isNextDeparture(date))}
            onSelect={selectDate}
          />
        )}
      </QueryView>
      <Column paddingTop="lg" hasGutter>
        <Card>
          <SummaryRow label="Arrive" value={describeDay(arrivalDate, `from ${calendar.arrivalTime}`)} />
          <SummaryRow label="Leave" value={describeDay(departureDate, `by ${calendar.departureTime}`)} />
          {choice && calendar.priceCents > 0 && (
            <SummaryRow
              label="Nights"
              value={`${choice.unitCount} × ${formatPrice(calendar.priceCents, calendar.currency)}`}
            />
          )}
          {zoneName && <SummaryRow label="Clock" value={zoneName} />}
          {calendar.minNights > 1 && (
            <SummaryRow label="Shortest stay" value={formatCount(calendar.minNights, 'night')} />
          )}
        </Card>
      </Column>
    </ScrollContent>
  );
}
