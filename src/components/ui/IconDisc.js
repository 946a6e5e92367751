import { View } from 'react-native';
import { Icon } from './Icon.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

/** An icon on a tinted disc, as large as an avatar. */
export function IconDisc({ icon, tone = 'neutral' }) {
  const styles = useStyles(createStyles);
  const { textColor, fill } = useTheme().tones[tone];

  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={icon} color={textColor} />
    </View>
  );
}

const createStyles = ({ radii, sizes }) => ({
  disc: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
