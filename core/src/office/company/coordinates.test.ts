import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinates';

test.each([
  '40.7128, -74.006',
  ' (40.7128,-74.006) ',
  '40.7128\t−74.006',
  '40,7128; -74,006',
  '40,7128, -74,006',
  '40,7128,-74,006',
  '40.7128° N, 74.006° W',
  `40°42'46.1"N 74°00'21.6"W`,
  '40° 42′ 46,1″ n, 74° 0′ 21,6″ w',
  'N 40° 42.768 W 074° 00.360',
  'geo:40.7128,-74.006?z=17',
  'https://www.google.com/maps/@40.7128,-74.006,17z',
  'https://www.google.com/maps/place/Caf%C3%A9/@40.7,-74.1,12z/data=!4m6!3d40.7128!4d-74.006',
  'https://www.google.com/maps/search/?api=1&query=40.7128%2C-74.006',
  'https://maps.apple.com/?ll=40.7128,-74.006&q=Depot',
  'https://www.openstreetmap.org/#map=17/40.7128/-74.006',
  'https://www.openstreetmap.org/?mlat=40.7128&mlon=-74.006#map=12/40.7/-74.1',
  'https://www.bing.com/maps?cp=40.7128%7E-74.006',
])('%s is parsed', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.7128, 4),
    lng: expect.closeTo(-74.006, 4),
  });
});

test.each([
  ['', 'it is empty'],
  ['52,52', 'it is one number'],
  ['52.52, 13.41, 34.5', 'it has three numbers'],
  ['Main Street 12, 10115', 'it is an address'],
  ['91.5, 13.4', 'the latitude is out of range'],
  ['13.4 E, 52.5 N', 'the longitude comes first'],
  ['-33.9 S, 18.4 E', 'it has a sign and a hemisphere'],
  [`52°61'N 13°24'E`, 'it has more than 59 minutes'],
  ['https://maps.app.goo.gl/AbC123', 'a short link holds no coordinates'],
])('"%s" is refused, because %s', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
