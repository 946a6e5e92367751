import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Caption } from './Caption.js';
import { Heading } from './Heading.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** The header of a pushed screen: back, or close if `isModal`; a centred title; and an `action` element. */
export function ScreenHeader({ title, subtitle, action, isModal, buttonVariant }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <Row gap="md" hasGutter style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        variant={buttonVariant}
        onPress={navigation.goBack}
      />
      <Column align="center" isFlexible>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
        )}
        <Caption content={subtitle} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} />
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The header of a tab's first screen: a large heading and an `action` element. */
export function TabHeader({ text, accentWord, action }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" justify="space-between" hasGutter style={[styles.header, styles.tabHeader]}>
      <Heading
        text={text}
        accentWord={accentWord}
        variant={useIsNarrowScreen() ? 'heading' : 'headingLarge'}
      />
      {action}
    </Row>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  header: { minHeight: sizes.header },
  tabHeader: { marginVertical: spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
