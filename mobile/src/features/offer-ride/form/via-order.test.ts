import { insertViaPoint } from './via-order';

const origin = { lat: 18.52, lng: 73.86, label: 'Pune' };
const lonavala = { lat: 18.75, lng: 73.41, label: 'Lonavala' };
const panvel = { lat: 18.99, lng: 73.12, label: 'Panvel' };
const destination = { lat: 19.08, lng: 72.88, label: 'Mumbai' };

it.each([
  [lonavala, panvel],
  [panvel, lonavala],
])('orders via points along the route (%#)', (existingPoint, newPoint) => {
  expect(insertViaPoint({ origin, destination, via: [existingPoint] }, newPoint)).toEqual([
    lonavala,
    panvel,
  ]);
});
