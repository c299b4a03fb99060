import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {createCamera} from '@core/device/native/camera';
import {disk, unlink} from './fakeFs';
import {nodeCiphers} from './nodeCiphers';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  clean: jest.fn(async () => {}),
}));

const report = jest.fn();
const camera = createCamera(nodeCiphers, {report});
const JPEG = {kind: 'taken', jpeg: Uint8Array.of(0xff, 0xd8, 0xff)};

function takePhoto(errorCode?: string) {
  jest.mocked(ImagePicker.openCamera).mockImplementationOnce(async () => {
    disk.set('/external/Pictures', {});
    disk.set('/external/Pictures/original.jpg', {base64: '/9j/'});
    if (errorCode) {
      throw Object.assign(new Error(errorCode), {code: errorCode});
    }
    return {data: '/9j/'};
  });
  return camera.takePhoto({maxPx: 1600, quality: 0.7});
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test('a photo comes back scaled, and leaves no copy on Android', async () => {
  expect(await takePhoto()).toEqual(JPEG);
  expect(ImagePicker.openCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      compressImageMaxWidth: 1600,
      compressImageMaxHeight: 1600,
      compressImageQuality: 0.7,
    }),
  );
  expect(disk.size).toBe(0);
});

test('sweeping on Android avoids the call that prompts for storage', async () => {
  await camera.sweep();
  expect(ImagePicker.clean).not.toHaveBeenCalled();
});

test('on iOS the library clears its temporary copy', async () => {
  Platform.OS = 'ios';
  await takePhoto();
  expect(ImagePicker.clean).toHaveBeenCalled();
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('%s is the ordinary outcome "%s"', async (code, kind) => {
  expect(await takePhoto(code)).toEqual({kind});
  expect(disk.size).toBe(0);
});

test('any other failure rejects, and still leaves no copy', async () => {
  await expect(takePhoto('E_LOW_MEMORY_ERROR')).rejects.toThrow('LOW_MEMORY');
  expect(disk.size).toBe(0);
});

test('a failed sweep is reported, and does not cost the photo', async () => {
  unlink.mockRejectedValueOnce(new Error('EIO'));
  expect(await takePhoto()).toEqual(JPEG);
  expect(report).toHaveBeenCalledWith('camera_sweep_failed');
});
