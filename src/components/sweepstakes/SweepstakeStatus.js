import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rambla/domain';
import { useUser } from '../../hooks/account/useProfile.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { Avatar } from '../ui/Avatar.js';
import { Caption } from '../ui/Caption.js';
import { Card } from '../ui/Card.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** The countdown of an open sweepstake, or its outcome. */
export function SweepstakeStatus({ sweepstake: { status, winnerId, entryDeadline }, now }) {
  const { data: winner } = useUser(winnerId);
  const hasWon = winnerId === useUserId();

  if (status === 'drawn' && winnerId) {
    return (
      <Outcome
        title={hasWon ? 'You won' : winner?.displayName}
        caption={hasWon ? 'Your claim code is in Wallet, under Prizes.' : 'won this sweepstake'}
        avatar={<Avatar user={winner} size="avatarMedium" />}
      />
    );
  }
  if (status === 'drawn') {
    return <Outcome title="No winner" caption="Nobody entered this sweepstake." />;
  }
  return now < entryDeadline ? (
    <Countdown remainingMs={entryDeadline - now} />
  ) : (
    <Outcome title="Entries are closed" caption="The winner appears here after the draw." />
  );
}

function Outcome({ avatar, title, caption }) {
  return (
    <Card>
      <Column gap="xs" align="center">
        {avatar}
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Caption content={caption} align="center" />
      </Column>
    </Card>
  );
}

function Countdown({ remainingMs }) {
  const counts = {
    days: remainingMs / DAY_MS,
    hours: (remainingMs % DAY_MS) / HOUR_MS,
    minutes: (remainingMs % HOUR_MS) / MINUTE_MS,
  };

  return (
    <Card>
      <Text variant="label" color="textTertiary" align="center">
        Entries close in
      </Text>
      <Row>
        {Object.entries(counts).map(([unit, count]) => (
          <Column key={unit} accessible align="center" isFlexible>
            <Text variant="headingLarge" isTabular>
              {String(Math.floor(count)).padStart(2, '0')}
            </Text>
            <Caption content={unit} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
