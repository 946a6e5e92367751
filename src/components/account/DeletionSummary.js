import { ListRow } from '../ui/ListRow.js';
import { SectionHeader } from '../ui/SectionHeader.js';

const CONSEQUENCES = [
  {
    icon: 'trash-outline',
    title: 'Your profile, check-ins, posts, photos, memberships, matches and prizes are removed.',
  },
  {
    icon: 'ticket-outline',
    title: 'You lose your tickets. Bookings that can still be cancelled are refunded.',
  },
  {
    icon: 'storefront-outline',
    title: 'Your products, calendars and displays are withdrawn, and your groups get a new host.',
  },
  { icon: 'document-text-outline', title: 'Messages, orders and bookings stay, under “Deleted user”.' },
];

export function DeletionSummary() {
  return (
    <>
      <SectionHeader title="What happens" />
      {CONSEQUENCES.map((rowProps) => (
        <ListRow key={rowProps.icon} {...rowProps} isSentence />
      ))}
    </>
  );
}
