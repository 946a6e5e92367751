import { act, screen, waitFor } from '@testing-library/react-native';
import { QueryFallback } from '../../../src/components/ui/QueryView.js';
import { TabNavigator } from '../../../src/navigation/TabNavigator.js';

function getNavigation() {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

export function openScreen({ routeName, params }) {
  act(() => getNavigation().navigate(routeName, { ...params }));
}

export function returnToMap() {
  act(() => getNavigation().navigate('Tabs', { screen: 'Map' }, { pop: true }));
}

/** Counts the parts of the mounted screens that are loading or have failed to. */
export function countMissingContent() {
  return screen.UNSAFE_queryAllByType(QueryFallback).length;
}

export function waitForContent() {
  return waitFor(() => expect(countMissingContent()).toBe(0));
}
