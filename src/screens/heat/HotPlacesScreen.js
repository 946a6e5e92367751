import { useState } from 'react';
import { View } from 'react-native';
import { HotList } from '../../components/heat/HotList.js';
import { HotMap } from '../../components/heat/HotMap.js';
import { TabHeader } from '../../components/ui/ScreenHeader.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';

const VIEW_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'list', label: 'List' },
];
const CONTROL_WIDTH = 132;

export function HotPlacesScreen() {
  const [view, setView] = useState('map');

  const viewControl = (
    <View style={{ width: CONTROL_WIDTH }}>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </View>
  );
  return (
    <ScreenLayout header={<TabHeader text="Hot places" accentWord="Hot" action={viewControl} />}>
      {view === 'map' ? <HotMap /> : <HotList />}
    </ScreenLayout>
  );
}
