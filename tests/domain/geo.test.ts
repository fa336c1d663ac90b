import type { WorkLocation } from '@/domain/company/company';
import { checkLocation, distanceBetween } from '@/domain/clock/geo';

const site = (lat: number, lng: number) => ({ lat, lng, radiusM: 100 }) as WorkLocation;
const OFFICE = site(-6.2, 106.8);

test('Nashville is 2,886,444.44 m from Los Angeles', () => {
  expect(distanceBetween({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 })).toBeCloseTo(2_886_444.44, 2);
});

test.each([
  [140.1, 45, true, -6.19874],
  [140.1, 30, false, -6.19874],
  [160.1, 90, false, -6.19856],
])('a fix %d m away with accuracy %d m is within a 100 m radius: %s', (distanceM, accuracyM, withinRadius, lat) => {
  expect(checkLocation({ lat, lng: 106.8, accuracyM }, [OFFICE])).toMatchObject({
    distanceM: expect.closeTo(distanceM, 1),
    withinRadius,
  });
});

test('a site on the equator is found as the nearest, since zero is a real latitude', () => {
  const depot = site(0, 109.3222);
  expect(checkLocation({ lat: 0.00027, lng: 109.3222, accuracyM: 10 }, [OFFICE, depot])).toMatchObject({
    site: depot,
    distanceM: expect.closeTo(30, 1),
    withinRadius: true,
  });
});
