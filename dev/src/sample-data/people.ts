import { CHAT_LEVELS } from '@ekraah/core/entities';
import { buildClaims, PROFILED_TEST_LOGINS, type TestAccount } from '../test-logins/accounts';

// The lists' lengths differ, so that cycling through them together gives many combinations.
const FEMALE_NAMES = [
  'Priya',
  'Ananya',
  'Divya',
  'Fatima',
  'Ishita',
  'Lakshmi',
  'Nisha',
  'Simran',
  'Tanvi',
];
const MALE_NAMES = [
  'Rohit',
  'Vikram',
  'Imran',
  'Karthik',
  'Aditya',
  'Joseph',
  'Manpreet',
  'Nikhil',
  'Pranav',
  'Suresh',
  'Yash',
];
const SURNAMES = ['Patil', 'Rao', 'Nair', 'Mehta', 'Reddy', 'Bose', 'Gill'];
const COLOURS = ['White', 'Grey', 'Blue', 'Silver', 'Red'];
const CARS = [
  { make: 'Maruti Suzuki', model: 'Swift', seatCount: 5, fuelType: 'petrol', kmPerLitre: 20 },
  { make: 'Hyundai', model: 'Creta', seatCount: 5, fuelType: 'diesel', kmPerLitre: 17 },
  { make: 'Tata', model: 'Nexon EV', seatCount: 5, fuelType: 'ev', kmPerLitre: 15 },
  { make: 'Maruti Suzuki', model: 'Ertiga', seatCount: 7, fuelType: 'cng', kmPerLitre: 22 },
  { make: 'Kia', model: 'Seltos', seatCount: 5, fuelType: 'petrol', kmPerLitre: 15 },
  { make: 'Honda', model: 'Amaze', seatCount: 5, fuelType: 'petrol', kmPerLitre: 18 },
  { make: 'Mahindra', model: 'XUV700', seatCount: 7, fuelType: 'diesel', kmPerLitre: 14 },
] as const;
const REPUTATIONS = [
  { ratingAvg: 4.8, ratingCount: 95, tripCount: 126 },
  { ratingAvg: 4.5, ratingCount: 22, tripCount: 31 },
  { ratingAvg: 4.9, ratingCount: 160, tripCount: 214 },
  { ratingAvg: 0, ratingCount: 0, tripCount: 0 },
  { ratingAvg: 4.7, ratingCount: 40, tripCount: 58 },
  { ratingAvg: 4.2, ratingCount: 10, tripCount: 12 },
];

/** The people who travel with the test logins. */
export const COMPANIONS = {
  kavya: {
    claims: buildClaims('kavya', 'Kavya Menon'),
    profile: { gender: 'female', verified: 'identity' },
  },
  devendra: {
    claims: buildClaims('devendra', 'Devendra Pawar'),
    profile: { gender: 'male', verified: 'identity' },
  },
  sana: {
    claims: buildClaims('sana', 'Sana Qureshi'),
    profile: { gender: 'female', verified: 'driver' },
    vehicle: { ...CARS[1], colour: 'Blue', plate: 'MH 14 KT 7310' },
  },
} satisfies Record<string, TestAccount>;

export const TRAVELLERS: TestAccount[] = [...PROFILED_TEST_LOGINS, ...Object.values(COMPANIONS)];

export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** The same `index` always gives the same driver. */
export function buildDriverAccount(index: number, platePrefix: string): TestAccount {
  const isFemale = index % 3 === 0;
  const firstName = isFemale
    ? pickCyclically(FEMALE_NAMES, index / 3)
    : pickCyclically(MALE_NAMES, index);
  return {
    claims: buildClaims(`driver${index}`, `${firstName} ${pickCyclically(SURNAMES, index)}`),
    profile: {
      gender: isFemale ? 'female' : 'male',
      verified: 'driver',
      preferences: {
        music: index % 4 !== 1,
        ac: index % 9 !== 4,
        pets: index % 5 === 2,
        chatty: pickCyclically(CHAT_LEVELS, Math.floor(index / 2)),
        luggage: index % 2 === 0 ? 'small' : 'large',
      },
    },
    vehicle: {
      ...pickCyclically(CARS, index),
      colour: pickCyclically(COLOURS, index),
      plate: `${platePrefix} MN ${1204 + index * 53}`,
    },
    reputation: pickCyclically(REPUTATIONS, index),
  };
}
