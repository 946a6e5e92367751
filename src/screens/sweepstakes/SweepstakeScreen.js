import { SECOND_MS } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { ClaimCodeButton } from '../../components/sweepstakes/ClaimCodeButton.js';
import { SweepstakeBadge } from '../../components/sweepstakes/SweepstakeRow.js';
import { SweepstakeStatus } from '../../components/sweepstakes/SweepstakeStatus.js';
import { WithdrawButton } from '../../components/sweepstakes/WithdrawButton.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { FooterNote } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { Column, Row } from '../../components/ui/Stack.js';
import { SummaryRow } from '../../components/ui/SummaryRow.js';
import { Text } from '../../components/ui/Text.js';
import { PhotoCard } from '../../components/ui/Thumbnail.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import {
  useDeleteSweepstake,
  useEnterSweepstake,
  useEntryCount,
  useGiveaway,
} from '../../hooks/sweepstakes/useGiveaways.js';
import { useNow } from '../../hooks/useNow.js';
import { DATE_TIME_FORMAT, formatPlaceTime, getDeviceTimeZone } from '../../utils/formatTime.js';

export function SweepstakeScreen({ route }) {
  const { sweepstakeId } = route.params;
  const sweepstakeQuery = useGiveaway('sweepstakes', sweepstakeId);
  const entryCount = useEntryCount(sweepstakeId);
  const now = useNow(5 * SECOND_MS);
  const userId = useUserId();
  const deleteSweepstake = useDeleteSweepstake();

  function renderSweepstake(sweepstake) {
    const formatTime = (time) =>
      formatPlaceTime(time, sweepstake.timeZone ?? getDeviceTimeZone(), DATE_TIME_FORMAT);
    const footer = (
      <>
        <FooterNote text="Entry is free. Apple and Google are not involved in this sweepstake." />
        {now < sweepstake.entryDeadline && <EntryButton sweepstake={sweepstake} entryCount={entryCount} />}
        {sweepstake.winnerId === userId && <ClaimCodeButton />}
        {sweepstake.creatorId === userId && sweepstake.status !== 'drawn' && entryCount === 0 && (
          <WithdrawButton mutation={deleteSweepstake} input={{ sweepstakeId }} />
        )}
      </>
    );
    return (
      <ScrollContent footer={footer}>
        <Column gap="lg" hasGutter>
          <PhotoCard photoUrl={sweepstake.photoUrl} recordId={sweepstakeId} icon="gift-outline" />
          <Column gap="sm">
            <Row gap="md" justify="space-between">
              <Text variant="label" color="textTertiary">
                Prize from {sweepstake.sponsor}
              </Text>
              <SweepstakeBadge sweepstake={sweepstake} />
            </Row>
            <Text role="heading" variant="heading">
              {sweepstake.prize}
            </Text>
            <Text color="textSecondary">{sweepstake.rules}</Text>
          </Column>
          <SweepstakeStatus sweepstake={sweepstake} now={now} />
          <SummaryRow label="Entry deadline" value={formatTime(sweepstake.entryDeadline)} />
          <SummaryRow label="Draw" value={formatTime(sweepstake.drawAt)} />
          <SummaryRow label="Entries" value={entryCount} />
        </Column>
      </ScrollContent>
    );
  }

  return (
    <ScreenLayout title="Sweepstake">
      <QueryView
        missing={
          <EmptyView
            icon="gift-outline"
            tone="neutral"
            title="Sweepstake withdrawn"
            message="Its organiser took it down before anyone entered."
          />
        }
        query={sweepstakeQuery}
        skeleton={<CardSkeleton />}
      >
        {renderSweepstake}
      </QueryView>
    </ScreenLayout>
  );
}

function EntryButton({ sweepstake, entryCount }) {
  const { id: sweepstakeId, creatorId, hasEntered } = sweepstake;
  const navigation = useNavigation();
  const enterSweepstake = useEnterSweepstake();

  if (creatorId === useUserId()) {
    return (
      <Button
        label={entryCount > 0 ? 'Terms are fixed by the first entry' : 'Edit'}
        variant="outline"
        isDisabled={entryCount !== 0}
        onPress={() => navigation.navigate('SweepstakeForm', { ...sweepstake, sweepstakeId })}
      />
    );
  }
  return (
    <Button
      label={hasEntered ? 'You are entered' : 'Enter'}
      icon={hasEntered && 'checkmark'}
      isDisabled={hasEntered}
      isBusy={enterSweepstake.isPending}
      needsConnection
      onPress={() => enterSweepstake.mutate({ sweepstakeId })}
    />
  );
}
