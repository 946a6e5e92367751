import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_HEIGHT, PlaceCover } from './PlaceCover.js';
import { PlaceHeaderBar } from './PlaceHeaderBar.js';
import { PlaceStatusRow } from './PlaceStatusRow.js';
import { usePresences } from '../../hooks/places/usePeople.js';
import { useCollapsingHeader } from '../../hooks/useCollapsingHeader.js';
import { SIZES } from '../../theme/themes.js';
import { CheckInSheet } from '../checkIns/CheckInSheet.js';
import { GiveawayBanners } from '../sweepstakes/GiveawayBanners.js';
import { TabStrip } from '../ui/TabStrip.js';
import { COMPACT_FONT_SCALE_LIMIT, FontScaleLimitContext } from '../ui/Text.js';

const TAB_STRIP_HEIGHT = SIZES.touchTarget + SIZES.hairline;

/**
 * The collapsing header of `place` over the selected one of `tabs`, each `{ value, label, Content }`.
 * `Content` gets `{ place, presenceQuery, onCheckIn, listProps }` and spreads `listProps` on its QueryList.
 */
export function PlacePage({ place, tabs, selectedTab, onSelectTab }) {
  const { top } = useSafeAreaInsets();
  const presenceQuery = usePresences(place.id);
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const [summaryHeight, setSummaryHeight] = useState(top + COVER_HEIGHT + SIZES.header);
  const { isCollapsed, headerStyle, listProps, retainOffset } = useCollapsingHeader({
    headerHeight: summaryHeight + TAB_STRIP_HEIGHT,
    collapseDistance: summaryHeight - top - SIZES.header,
  });
  const sharedProps = { place, presenceQuery, onCheckIn: () => setIsCheckingIn(true) };
  const closeCheckInSheet = () => setIsCheckingIn(false);

  function selectTab(tabValue) {
    if (tabValue !== selectedTab.value) {
      retainOffset();
      onSelectTab(tabValue);
    }
  }

  return (
    <View style={styles.page}>
      <selectedTab.Content {...sharedProps} listProps={listProps} />
      <Animated.View pointerEvents="box-none" style={[styles.header, headerStyle]}>
        <View
          onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          style={styles.summary}
        >
          <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>
            <PlaceCover place={place} />
            <PlaceStatusRow {...sharedProps} />
            <GiveawayBanners placeId={place.id} />
          </FontScaleLimitContext>
        </View>
        <TabStrip tabs={tabs} value={selectedTab.value} onChange={selectTab} />
      </Animated.View>
      <PlaceHeaderBar place={place} presentCount={presenceQuery.totalCount} isCollapsed={isCollapsed} />
      {isCheckingIn && (
        <CheckInSheet placeId={place.id} onCheckedIn={closeCheckInSheet} onClose={closeCheckInSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  summary: { pointerEvents: 'box-none' },
});
