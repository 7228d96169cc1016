import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderComponent } from '../../../test/render-component';
import { SeatMap } from './SeatMap';

const SEATS = [
  { seatNo: 1, free: false, occupantInitial: 'N' },
  { seatNo: 2, free: true },
  { seatNo: 3, free: true },
];

async function renderSeatMap(seatCount = 5) {
  const onToggleSeat = jest.fn();
  await renderComponent(
    <SeatMap
      seatCount={seatCount}
      seats={SEATS}
      selectedSeatNos={[2]}
      onToggleSeat={onToggleSeat}
    />,
  );
  return onToggleSeat;
}

function getLeftEdge(label) {
  return StyleSheet.flatten(screen.getByLabelText(label).props.style).left;
}

it('reports a press on a free seat', async () => {
  const onToggleSeat = await renderSeatMap();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Seat 3, rear right, Free' }));

  expect(onToggleSeat).toHaveBeenCalledWith(3);
});

it('marks the selected seat as checked', async () => {
  await renderSeatMap();

  expect(screen.getByRole('checkbox', { name: 'Seat 2, rear left, Yours' })).toBeChecked();
});

it.each(['Seat 1, front, Taken', 'Seat 4, rear middle, Not offered'])(
  'disables "%s"',
  async (name) => {
    await renderSeatMap();

    expect(screen.getByRole('checkbox', { name })).toBeDisabled();
  },
);

it('puts the driver on the right', async () => {
  await renderSeatMap();

  expect(getLeftEdge("Driver's seat")).toBeGreaterThan(getLeftEdge(/^Seat 1/));
});

it('draws a third row for a seven-seater', async () => {
  await renderSeatMap(7);

  expect(screen.getAllByRole('checkbox', { name: /third row/ })).toHaveLength(2);
});
