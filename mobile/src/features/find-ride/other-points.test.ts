import { listOtherPoints } from './other-points';

const WAKAD = { lat: 18.5993, lng: 73.7625, label: 'Wakad' };
const BANER = { lat: 18.559, lng: 73.7868, label: 'Baner' };

it('lists a repeated place once', () => {
  expect(listOtherPoints([BANER, BANER], WAKAD)).toEqual([BANER]);
});

it('omits the place that the point is named after', () => {
  expect(listOtherPoints([WAKAD, BANER], { ...WAKAD, lat: 18.6 })).toEqual([BANER]);
});

it('omits a place that is at the point under another label', () => {
  expect(listOtherPoints([WAKAD, BANER], { ...WAKAD, label: 'Home' })).toEqual([BANER]);
});
