import { REPORT_REASON_LABELS } from '@rambla/domain';
import { UserCardSkeleton } from '../../components/account/UserCard.js';
import { ReviewCard } from '../../components/moderation/ReviewCard.js';
import { Badge } from '../../components/ui/Badge.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useOpenReports, useResolveReport } from '../../hooks/moderation/useReports.js';
import { showMenu } from '../../store/overlayStore.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';

export function ReportsScreen() {
  const reportsQuery = useOpenReports();
  const { mutate, isPending } = useResolveReport();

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
        skeleton={<UserCardSkeleton />}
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
            caption={formatCount(report.openCount, 'report')}
            badge={<Badge label={report.targetType} />}
            detail={{
              icon: 'flag-outline',
              text: joinDetails(...report.reasons.map((reason) => REPORT_REASON_LABELS[reason])),
            }}
            isDisabled={isPending}
            decline={{
              label: 'Leave it',
              onPress: () => mutate({ reportId: report.id, decision: 'dismiss' }),
            }}
            accept={{ label: 'Take action', variant: 'danger', onPress: () => showSanctions(report) }}
          />
        )}
      />
    </ScreenLayout>
  );
}
