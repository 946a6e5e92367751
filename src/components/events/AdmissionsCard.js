import { FigureCard } from '../ui/FigureCard.js';
import { ProgressBar } from '../ui/ProgressBar.js';

/** `admissions` is undefined while it loads. */
export function AdmissionsCard({ admissions }) {
  const { admittedCount = 0, ticketCount } = admissions ?? {};

  return (
    <FigureCard label="Admitted" value={admissions ? `${admittedCount} of ${ticketCount}` : '…'}>
      <ProgressBar fraction={ticketCount ? admittedCount / ticketCount : 0} color="textPrimary" />
    </FigureCard>
  );
}
