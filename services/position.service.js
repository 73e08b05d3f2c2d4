import { refuse } from '@tallydoor/functions/domain/refusal';
import { SECOND } from '@tallydoor/functions/domain/time';
import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

const FRESH = 30 * SECOND;
const ACCURATE_METRES = 100;

export const positionPermission = {
  get: () => Location.getForegroundPermissionsAsync(),
  request: () => Location.requestForegroundPermissionsAsync(),
};

async function locate() {
  const recent = { maxAge: FRESH, requiredAccuracy: ACCURATE_METRES };
  const { coords } =
    (await Location.getLastKnownPositionAsync(recent)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
      // For browsers, where the default is a cached position of any age.
      maximumAge: FRESH,
    }));
  return { lat: Number(coords.latitude.toFixed(6)), lng: Number(coords.longitude.toFixed(6)) };
}

export const findPosition = () =>
  withTimeout(locate, 20 * SECOND).catch(() => refuse('position-unknown'));
