import { DAY_MS } from '@rambla/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Android's timers stand still while the phone sleeps, so the time is also read on return to the foreground. */
function useTimeState() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => subscription.remove();
  }, []);

  return [now, setNow];
}

/** Returns the current time in epoch milliseconds, updated whenever one of `deadlines` passes. */
export function useNowAtDeadlines(deadlines) {
  const [now, setNow] = useTimeState();
  const nextDeadline = Math.min(...deadlines.filter((deadline) => deadline > now));

  useEffect(() => {
    if (nextDeadline === Infinity) {
      return undefined;
    }
    // setTimeout overflows after 24 days.
    const timer = setTimeout(() => setNow(Date.now()), Math.min(nextDeadline - Date.now() + 1, DAY_MS));
    return () => clearTimeout(timer);
  }, [nextDeadline, now, setNow]);

  return now;
}

/** Returns the current time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs) {
  const [now, setNow] = useTimeState();

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, setNow]);

  return now;
}
