import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SEARCH_PROMPT, SearchBox } from './SearchBox.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** The controls at the top of the home map. They work around the centre of `camera`. */
export function HomeHeader({ camera: { lat, lng } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: top }]}>
      <Touchable onPress={() => navigation.navigate('Search', { lat, lng })}>
        <SearchBox isFloating>
          <Text variant="input" color="textTertiary" numberOfLines={1}>
            {SEARCH_PROMPT}
          </Text>
        </SearchBox>
      </Touchable>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
