import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

export const location = {
  /** @returns {Promise<{ latitude: number, longitude: number } | null>} Null when the permission is denied. */
  async getCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return position.coords;
  },
};
