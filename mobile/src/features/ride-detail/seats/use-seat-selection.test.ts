import { act, renderHook } from '@testing-library/react-native';
import { useSeatSelection } from './use-seat-selection';

function buildDetail(freeSeatNos) {
  return {
    seats: [1, 2, 3, 4].map((seatNo) => ({
      seatNo,
      free: freeSeatNos.includes(seatNo),
      isOwn: false,
    })),
    viewer: { maxSeatCount: freeSeatNos.length },
  };
}

function renderSelection(freeSeatNos, seatCount = 1) {
  return renderHook((detail) => useSeatSelection(detail, seatCount), {
    initialProps: buildDetail(freeSeatNos),
  });
}

it('preselects window seats before the middle seat', () => {
  const { result } = renderSelection([2, 3, 4], 2);

  expect(result.current.seatNos).toEqual([2, 3]);
});

it('keeps the seat count when a free seat is toggled', () => {
  const { result } = renderSelection([1, 2, 3]);

  act(() => result.current.toggleSeat(3));

  expect(result.current.seatNos).toEqual([3]);
});

it('keeps the last selected seat when it is toggled', () => {
  const { result } = renderSelection([1, 2]);

  act(() => result.current.toggleSeat(1));

  expect(result.current.seatNos).toEqual([1]);
});

it('reports and replaces a selected seat that another rider takes', () => {
  const { result, rerender } = renderSelection([1, 2, 3]);

  rerender(buildDetail([2, 3]));

  expect(result.current).toMatchObject({ takenSeatNos: [1], seatNos: [2] });
});

it('reports a seat count above the number of free seats', () => {
  const { result } = renderSelection([4], 2);

  expect(result.current).toMatchObject({ isShortOfSeats: true, seatNos: [4] });
});
