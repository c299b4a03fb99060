import {ExternalDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type {Camera, PhotoOutcome} from '../sensors';
import type {Ciphers} from '../storage';
import type {CrashReporter} from '../system';
import {removeIfPresent} from './files';

const ORDINARY_REJECTIONS = new Map<unknown, PhotoOutcome>([
  ['E_PICKER_CANCELLED', {kind: 'cancelled'}],
  ['E_NO_CAMERA_PERMISSION', {kind: 'denied'}],
  // Up to Android 10, the library asks for storage along with the camera.
  ['E_NO_LIBRARY_PERMISSION', {kind: 'denied'}],
]);

// On Android `clean` misses the camera's files, and may prompt for a permission.
const sweep = () =>
  Platform.OS === 'android'
    ? removeIfPresent(`${ExternalDirectoryPath}/Pictures`)
    : ImagePicker.clean();

export function createCamera(
  {toBytes}: Ciphers,
  crashes: CrashReporter,
): Camera {
  return {
    sweep,
    async takePhoto({maxPx, quality}) {
      try {
        const {data} = await ImagePicker.openCamera({
          mediaType: 'photo',
          compressImageMaxWidth: maxPx,
          compressImageMaxHeight: maxPx,
          compressImageQuality: quality,
          includeBase64: true,
          includeExif: false,
        });
        if (!data) {
          throw new Error('The camera gave no picture');
        }
        return {kind: 'taken', jpeg: toBytes(data, 'base64')};
      } catch (error) {
        const outcome = ORDINARY_REJECTIONS.get(
          (error as {code?: string}).code,
        );
        if (!outcome) {
          throw error;
        }
        return outcome;
      } finally {
        await sweep().catch(() => crashes.report('camera_sweep_failed'));
      }
    },
  };
}
