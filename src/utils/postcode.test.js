import { findNearestPostcode } from './postcode';

test.each([
  ['Nantes', 47.218, -1.554, '44000'],
  ['Ajaccio', 41.919, 8.739, '20000'],
  ['Montmartre', 48.892, 2.344, '75018'],
  ['Saint-Denis de La Réunion', -20.882, 55.45, '97400'],
  ['London', 51.507, -0.128, null],
])('looks up the postcode of %s', (_name, latitude, longitude, expected) => {
  expect(findNearestPostcode({ latitude, longitude })).toBe(expected);
});
