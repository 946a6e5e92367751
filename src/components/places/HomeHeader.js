import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SEARCH_PROMPT } from './SearchHeader.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Button } from '../ui/Button.js';
import { SearchBox } from '../ui/SearchField.js';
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
      <View style={styles.links}>
        <Button
          label="Events"
          icon="calendar-outline"
          variant="floating"
          isSmall
          onPress={() => navigation.navigate('RegionEvents', { lat, lng })}
        />
        <Button
          label="Sweepstakes"
          icon="gift-outline"
          variant="floating"
          isSmall
          onPress={() => navigation.navigate('Sweepstakes', { point: { lat, lng } })}
        />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
