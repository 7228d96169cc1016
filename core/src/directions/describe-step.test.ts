import { expect, it } from 'vitest';
import { describeStep, getHeading, MANEUVERS } from '.';

const STEP = {
  roadName: null,
  placeName: null,
  exitNumber: null,
  heading: 'northeast',
  position: { lat: 12.9, lng: 77.6 },
  atKm: 0,
};

it.each([
  [{ maneuver: 'depart' }, 'Head north-east', 'उत्तर-पूर्व की ओर चलें'],
  [
    { maneuver: 'left', placeName: 'Silk Board', roadName: 'Hosur Road' },
    'At Silk Board, turn left onto Hosur Road',
    'Silk Board पर बाएँ मुड़कर Hosur Road पर जाएँ',
  ],
  [
    { maneuver: 'roundabout', exitNumber: 2 },
    'At the roundabout, take the 2nd exit',
    'गोल चक्कर पर दूसरा निकास लें',
  ],
  [
    { maneuver: 'roundabout', exitNumber: 7 },
    'At the roundabout, take the 7th exit',
    'गोल चक्कर पर 7वाँ निकास लें',
  ],
  [{ maneuver: 'arrive' }, 'Arrive at your destination', 'अपनी मंज़िल पर पहुँचें'],
])('describes %o in both languages', (details, english, hindi) => {
  expect(describeStep({ ...STEP, ...details }, 'en')).toBe(english);
  expect(describeStep({ ...STEP, ...details }, 'hi')).toBe(hindi);
});

it.each(MANEUVERS)('describes %s wholly in Hindi', (maneuver) => {
  expect(describeStep({ ...STEP, maneuver, exitNumber: 1 }, 'hi')).not.toMatch(/[a-z]/i);
});

it('keeps template syntax in a label as text', () => {
  const placeName = '{{heading}} $t(left) $& <b>';
  expect(describeStep({ ...STEP, maneuver: 'via', placeName }, 'en')).toBe(
    `From ${placeName}, head north-east`,
  );
});

it.each([
  [0, 'north'],
  [100, 'east'],
  [225, 'southwest'],
  [350, 'north'],
])('reads bearing %d as %s', (bearing, expected) => {
  expect(getHeading(bearing)).toBe(expected);
});
