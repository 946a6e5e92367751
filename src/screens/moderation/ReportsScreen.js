import { REPORT_REASON_LABELS } from '@rambla/domain';
import { ReviewCard } from '../../components/moderation/ReviewCard.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useOpenReports, useResolveReport } from '../../hooks/moderation/useReports.js';
import { showMenu } from '../../store/overlayStore.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';

export function ReportsScreen() {
  const reportsQuery = useOpenReports();
  const { mutate, isPending } = useResolveReport();
  const buttonProps = { isSmall: true, isFlexible: true, needsConnection: true, isDisabled: isPending };

  function showSanctions({ id: reportId, targetType }) {
    const hasContent = targetType !== 'user';
    const buildAction = (decision, option) => ({
      ...option,
      isDestructive: true,
      onPress: () => mutate({ reportId, decision }),
    });
    showMenu({
      title: 'Take action',
      actions: [
        hasContent &&
          buildAction('remove', {
            icon: 'trash-outline',
            label: `Remove the ${targetType}`,
            caption: 'Its author is told',
          }),
        buildAction('suspend', {
          icon: 'ban-outline',
          label: 'Suspend the account',
          caption: `${hasContent ? `Removes the ${targetType}, cancels` : 'Cancels'} their events and refunds their customers`,
        }),
      ],
    });
  }

  return (
    <ScreenLayout title="Reports">
      <QueryList
        query={reportsQuery}
        skeleton={<ListSkeleton rowCount={2} />}
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            tone="success"
            title="No open reports"
            message="Whatever members report waits here, oldest first."
          />
        }
        renderItem={({ item: report }) => (
          <ReviewCard
            content={report}
            caption={joinDetails(
              formatCount(report.openCount, 'report'),
              ...report.reasons.map((reason) => REPORT_REASON_LABELS[reason]),
            )}
            badge={<Badge label={report.targetType} />}
          >
            <Button
              {...buttonProps}
              label="No violation"
              variant="outline"
              onPress={() => mutate({ reportId: report.id, decision: 'dismiss' })}
            />
            <Button
              {...buttonProps}
              label="Take action"
              variant="danger"
              onPress={() => showSanctions(report)}
            />
          </ReviewCard>
        )}
      />
    </ScreenLayout>
  );
}
