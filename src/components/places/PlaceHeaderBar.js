import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PresentCount } from './PresentCount.js';
import { usePlaceMenu } from '../../hooks/places/usePlaceMenu.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { IconButton } from '../ui/IconButton.js';
import { MediaStatusBar } from '../ui/MediaStatusBar.js';
import { ScreenHeader } from '../ui/ScreenHeader.js';

/** Back and menu buttons over the cover. Once `isCollapsed`, it is opaque and names the place. */
export function PlaceHeaderBar({ place, presentCount, isCollapsed }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const showPlaceMenu = usePlaceMenu(place);
  const buttonVariant = isCollapsed ? 'outline' : 'onMedia';

  return (
    <View style={[styles.bar, isCollapsed && styles.collapsed, { paddingTop: top }]}>
      {!isCollapsed && <MediaStatusBar />}
      <ScreenHeader
        title={isCollapsed && place.name}
        subtitle={isCollapsed && <PresentCount count={presentCount} suffix="here now" />}
        buttonVariant={buttonVariant}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label="Place options"
            variant={buttonVariant}
            onPress={showPlaceMenu}
          />
        }
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  collapsed: { backgroundColor: colors.background },
});
