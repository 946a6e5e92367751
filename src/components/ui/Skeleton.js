import { View } from 'react-native';
import { Column, Row } from './Stack.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { POSTER_ASPECT_RATIO } from '../../theme/themes.js';

/** A block that stands for content while it loads. By default it has the height of a line of text. */
export function Skeleton({ width, height, radius = 'badge' }) {
  const { colors, radii, spacing } = useTheme();
  return (
    <View
      style={{
        width,
        height: height ?? spacing.md,
        borderRadius: radii[radius],
        backgroundColor: colors.mutedFill,
      }}
    />
  );
}

/** Groups skeletons into one element that a screen reader reads as "Loading". */
export function SkeletonGroup(columnProps) {
  return <Column accessible role="progressbar" aria-label="Loading" {...columnProps} />;
}

/** Stands for `rowCount` list rows that lead with an avatar or a thumbnail. */
export function ListSkeleton({ leadingSize = 'avatar', rowCount = 5 }) {
  const styles = useStyles(createStyles);
  const side = useTheme().sizes[leadingSize];

  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={side} height={side} radius={leadingSize === 'avatar' ? 'full' : 'thumbnail'} />
          <Column gap="sm" isFlexible>
            <Skeleton width="55%" />
            <Skeleton width="35%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

/** Stands for photo cards of `aspectRatio`, side by side. */
export function CardSkeleton({ aspectRatio = POSTER_ASPECT_RATIO, columnCount = 1 }) {
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup paddingTop="lg" hasGutter>
      <Row gap="md">
        {Array.from({ length: columnCount }, (_value, index) => (
          <Column key={index} gap="md" isFlexible>
            <View style={[styles.photo, { aspectRatio }]} />
            <Skeleton width="60%" />
            <Skeleton width="35%" />
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  photo: { borderRadius: radii.card, backgroundColor: colors.mutedFill },
  row: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.divider,
  },
});
