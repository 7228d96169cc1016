import type { RideDetail } from '@ekraah/core/api/ride-detail';
import { useState } from 'react';

export interface SeatSelection {
  seatNos: number[];
  /** Seats that the rider chose and another rider now holds. */
  takenSeatNos: number[];
  /** The rider asked for more seats than they can book. */
  isShortOfSeats: boolean;
  setSeatCount: (seatCount: number) => void;
  toggleSeat: (seatNo: number) => void;
}

/** Fills the rider's seat count with their own choices first, and then with the best free seats. */
export function useSeatSelection(
  { seats, viewer }: Pick<RideDetail, 'seats' | 'viewer'>,
  initialSeatCount = 1,
): SeatSelection {
  // Seat numbers ascend from the most comfortable: front, windows, middle, third row.
  const availableSeatNos = seats
    .filter((seat) => seat.free || seat.isOwn)
    .map((seat) => seat.seatNo);
  const [seatCount, setSeatCount] = useState(initialSeatCount);
  const [chosenSeatNos, setChosenSeatNos] = useState(() =>
    availableSeatNos.slice(0, Math.min(initialSeatCount, viewer.maxSeatCount)),
  );

  const seatNos = [
    ...chosenSeatNos.filter((seatNo) => availableSeatNos.includes(seatNo)),
    ...availableSeatNos.filter((seatNo) => !chosenSeatNos.includes(seatNo)),
  ].slice(0, Math.min(seatCount, viewer.maxSeatCount));

  function chooseSeats(nextSeatNos: number[], nextSeatCount: number): void {
    setChosenSeatNos(nextSeatNos.slice(0, nextSeatCount));
    setSeatCount(nextSeatCount);
  }

  /** A free seat replaces the oldest choice. A selected seat is removed, unless it is the last. */
  function toggleSeat(seatNo: number): void {
    if (!seatNos.includes(seatNo)) {
      chooseSeats([seatNo, ...seatNos], seatNos.length);
    } else if (seatNos.length > 1) {
      const remainingSeatNos = seatNos.filter((selectedSeatNo) => selectedSeatNo !== seatNo);
      chooseSeats(remainingSeatNos, remainingSeatNos.length);
    }
  }

  return {
    seatNos,
    takenSeatNos: chosenSeatNos.filter((seatNo) => !availableSeatNos.includes(seatNo)),
    isShortOfSeats: seatNos.length < seatCount,
    setSeatCount: (nextSeatCount) => chooseSeats(seatNos, nextSeatCount),
    toggleSeat,
  };
}
