import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type {Permission} from '../sensors';

// Android wants both asked together, and lets people grant the coarse one alone.
const needed = () =>
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

function bestOf(answers: Record<string, PermissionStatus>): Permission {
  const statuses = Object.values(answers);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export const permission = async () => bestOf(await checkMultiple(needed()));

export const requestPermission = async () =>
  bestOf(await requestMultiple(needed()));
