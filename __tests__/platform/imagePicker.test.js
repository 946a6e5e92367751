import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from '../../src/platform/imagePicker.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

let resize;

beforeEach(() => {
  resize = jest.fn();
  const image = { saveAsync: async () => ({ base64: 'encoded' }) };
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => image });
});

function pickOneImage(assets) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });
  return imagePicker.pickImages({ maxCount: 1 });
}

test('a large photo is scaled down by its longer side', async () => {
  await pickOneImage([{ width: 3000, height: 4000 }]);

  expect(resize).toHaveBeenCalledWith({ height: 1440 });
});

test('a small photo is not enlarged', async () => {
  await pickOneImage([{ width: 800, height: 600 }]);

  expect(resize).not.toHaveBeenCalled();
});

test('a selection above maxCount is cut to it', async () => {
  const asset = { width: 800, height: 600 };

  expect(await pickOneImage([asset, asset])).toEqual([{ base64: 'encoded' }]);
});

test('cancelling gives no images', async () => {
  expect(await pickOneImage(null)).toEqual([]);
});
