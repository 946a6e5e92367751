import { useNavigation } from '@react-navigation/native';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

// A tool without a `role` is offered to everyone.
const TOOLS = [
  {
    role: 'admin',
    icon: 'flag-outline',
    title: 'Reports',
    caption: 'Review and remove',
    routeName: 'Reports',
  },
];

export function WorkTools() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { roles } = useOwnProfile();
  const tools = TOOLS.filter(({ role }) => !role || roles.includes(role));

  if (tools.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Work tools" />
      <Row gap="md" align="stretch" paddingTop="sm" hasGutter isWrapping>
        {tools.map(({ icon, title, caption, routeName }) => (
          <Touchable key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.tool}>
            <Card style={styles.card}>
              <Icon name={icon} color="accentText" />
              <Column gap="xxs">
                <Text variant="subtitle">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {caption}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const createStyles = () => ({
  tool: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
});
