import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

// Android says at once when it has no provider; any other answer means it has.
const hasProvider = enableHighAccuracy =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve(true),
      ({ code }) => resolve(code !== POSITION_UNAVAILABLE),
      { enableHighAccuracy, timeout: 1 },
    );
  });

// With only approximate permission, high accuracy gives Android no provider at
// all. iOS needs no probe, and there one would end a running watch.
async function usableOptions() {
  if (Platform.OS === 'ios' || (await hasProvider(true))) {
    return { enableHighAccuracy: true };
  }
  return (await hasProvider(false)) ? { enableHighAccuracy: false } : null;
}

/** Resolves to a function that stops the GPS, or to null if location is switched off. */
async function start({ onFix, onDenied }) {
  const options = await usableOptions();
  if (options === null) {
    return null;
  }
  const watchId = Geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({
        latDeg: coords.latitude,
        lonDeg: coords.longitude,
        accuracyM: coords.accuracy,
        atMs: timestamp,
      }),
    ({ code }) => code === PERMISSION_DENIED && onDenied(),
    { ...options, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}

export function createGps() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    // The system's own provider, not Google Play services.
    locationProvider: 'android',
  });
  return { start };
}
