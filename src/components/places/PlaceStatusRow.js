import { PresenceSummary } from './PresentCount.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Stack.js';

/** Who is at `place`, beside the user's own check-in or the button that starts one. */
export function PlaceStatusRow({ place, presenceQuery, onCheckIn }) {
  const styles = useStyles(createStyles);
  const activeCheckIn = useActiveCheckIn();
  const isNarrow = useIsNarrowScreen();
  const visibleLabel = activeCheckIn?.virtual ? 'Virtual' : 'Checked in';

  return (
    <Row gap="md" justify="space-between" hasGutter style={styles.row}>
      <PresenceSummary
        presences={isNarrow ? presenceQuery.data?.slice(0, 2) : presenceQuery.data}
        count={presenceQuery.totalCount}
      />
      {activeCheckIn?.placeId === place.id ? (
        <Badge
          tone="success"
          icon={activeCheckIn.isPrivate ? 'eye-off-outline' : 'checkmark'}
          label={activeCheckIn.isPrivate ? 'Private' : visibleLabel}
        />
      ) : (
        <Button
          label="Check in"
          variant="neutral"
          icon="location-outline"
          isSmall
          needsConnection
          onPress={onCheckIn}
        />
      )}
    </Row>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.header,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
});
