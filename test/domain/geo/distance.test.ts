import fc from 'fast-check';
import {distanceM} from '@vereda/domain/geo/distance';

const point = fc.record({
  lat: fc.double({min: -90, max: 90, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
});

test('a degree of latitude is about 111.2 km', () => {
  expect(distanceM({lat: 4, lng: -74}, {lat: 5, lng: -74})).toBeCloseTo(
    111_195,
    0,
  );
});

test('a step east at 60° north is half as long as at the equator', () => {
  expect(distanceM({lat: 60, lng: 0}, {lat: 60, lng: 0.01})).toBeCloseTo(
    556,
    0,
  );
});

test('the way across the date line is the short one', () => {
  expect(
    distanceM({lat: 0, lng: 179.999}, {lat: 0, lng: -179.999}),
  ).toBeCloseTo(222.4, 1);
});

test('a distance is the same both ways, and zero from a point to itself', () => {
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(distanceM(a, b)).toBe(distanceM(b, a));
      expect(distanceM(a, a)).toBe(0);
    }),
  );
});

test('opposite points are half the Earth apart', () => {
  fc.assert(
    fc.property(point, ({lat, lng}) => {
      expect(distanceM({lat, lng}, {lat: -lat, lng: lng + 180})).toBeCloseTo(
        20_015_114,
        -1,
      );
    }),
  );
});
