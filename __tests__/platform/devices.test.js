import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { lockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../src/platform/DateTimeInput.js';
import { enterDisplayMode } from '../../src/platform/displayMode.js';
import { externalApps } from '../../src/platform/externalApps.js';
import { QrScanner } from '../../src/platform/QrScanner.js';
import { reminders } from '../../src/platform/reminders.js';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'portrait' },
}));

test('the scanner reports the text of a QR code', () => {
  const onCode = jest.fn();
  render(<QrScanner onCode={onCode} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'K7QM' });

  expect(onCode).toHaveBeenCalledWith('K7QM');
});

test.each([
  ['date', '2027-03-01', '2027-03-14'],
  ['time', '09:00', '02:30'],
])("the %s picker gives a wall-clock value, whatever the phone's zone", (mode, value, expected) => {
  const onChange = jest.fn();
  render(<DateTimeInput mode={mode} label="Starts" value={value} onChange={onChange} />);
  if (Platform.OS === 'android') {
    fireEvent.press(screen.getByRole('button'));
  }
  const pickerProps =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props;

  pickerProps.onValueChange({}, new Date('2027-03-14T02:30Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('replacing the reminders cancels the old ones and schedules the new', async () => {
  await reminders.replaceAll([{ id: 'booking', time: 5000, title: 'Haircut', body: 'At 10:00' }]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'booking', trigger: { date: 5000 } }],
  ]);
});

test("an address opens in the phone's own maps app", () => {
  externalApps.openMaps({ lat: -34.9, lng: -56.2 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'https://maps.apple.com/?daddr=-34.9,-56.2', android: 'geo:0,0?q=-34.9,-56.2' }),
  );
});

test('a number that no app can call causes no rejection, which would be reported with the number', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:099000142'));

  await expect(externalApps.callNumber('099000142')).resolves.toBeUndefined();
});

test('display mode is in landscape until it is left', () => {
  const leaveDisplayMode = enterDisplayMode();

  leaveDisplayMode();

  expect(lockAsync.mock.calls).toEqual([['landscape'], ['portrait']]);
});
