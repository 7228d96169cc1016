export const SEAT_SIZE = { width: 52, height: 56 };
export const CAR_WIDTH = 204;

const FIRST_ROW_TOP = 74;
const ROW_PITCH = 72;
const REAR_CLEARANCE = 12;
const TWO_ROW_PASSENGER_COUNT = 4;

function getSeatOrigin(left: number, rowIndex: number) {
  return { left, top: FIRST_ROW_TOP + rowIndex * ROW_PITCH };
}

/** The car is right-hand drive, and seen from above with its front at the top. */
export const DRIVER_SEAT_ORIGIN = getSeatOrigin(126, 0);

/** In reading order, which is also the order for a screen reader. */
const PASSENGER_SEATS = [
  { seatNo: 1, origin: getSeatOrigin(26, 0) },
  { seatNo: 2, origin: getSeatOrigin(18, 1) },
  { seatNo: 4, origin: getSeatOrigin(76, 1) },
  { seatNo: 3, origin: getSeatOrigin(134, 1) },
  { seatNo: 5, origin: getSeatOrigin(44, 2) },
  { seatNo: 6, origin: getSeatOrigin(108, 2) },
];

export function getCarLayout(passengerCount: number) {
  const rowCount = passengerCount > TWO_ROW_PASSENGER_COUNT ? 3 : 2;
  return {
    height: FIRST_ROW_TOP + rowCount * ROW_PITCH + REAR_CLEARANCE,
    seats: PASSENGER_SEATS.filter(({ seatNo }) => seatNo <= passengerCount),
  };
}

/** The SVG path of the body, with a rounder nose than tail. */
export function getCarOutline(height: number): string {
  const right = CAR_WIDTH - 1;
  const bottom = height - 1;
  return (
    `M1 65A64 64 0 0 1 65 1H${right - 64}A64 64 0 0 1 ${right} 65V${bottom - 42}` +
    `A42 42 0 0 1 ${right - 42} ${bottom}H43A42 42 0 0 1 1 ${bottom - 42}Z`
  );
}

export const WINDSCREEN_OUTLINE =
  'M26 58Q22 58 22 54C22 40 36 28 52 28H152C168 28 182 40 182 54Q182 58 178 58Z';
