import towns from '@/constants/towns.json';

const KILOMETRES_PER_DEGREE = 111.2;
const MAX_DISTANCE_KM = 40;

/**
 * Returns the postcode of the nearest town, or null if none is within MAX_DISTANCE_KM. The table is bundled, so the
 * coordinates never leave the phone.
 */
export function findNearestPostcode({ latitude, longitude }) {
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  let nearest = { postcode: null, distanceKm: MAX_DISTANCE_KM };

  for (const [townLatitude, townLongitude, postcode] of towns) {
    const distanceKm =
      KILOMETRES_PER_DEGREE * Math.hypot(townLatitude - latitude, (townLongitude - longitude) * longitudeScale);
    if (distanceKm < nearest.distanceKm) nearest = { postcode, distanceKm };
  }
  return nearest.postcode;
}
