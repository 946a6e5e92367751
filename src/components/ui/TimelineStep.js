import { View } from 'react-native';
import { Caption } from './Caption.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** One step of a vertical timeline. A line joins its icon to that of the next step. */
export function TimelineStep({ icon, iconColor, title, titleColor, caption, value, isLast }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" align="stretch" hasGutter>
      <Column align="center">
        <Icon name={icon} color={iconColor} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column isFlexible style={!isLast && styles.content}>
        <Text variant="subtitle" color={titleColor}>
          {title}
        </Text>
        <Caption content={caption} />
      </Column>
      <Caption content={value} color="textTertiary" isTabular />
    </Row>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  line: { flex: 1, width: sizes.stroke, backgroundColor: colors.border },
  content: { paddingBottom: spacing.lg },
});
