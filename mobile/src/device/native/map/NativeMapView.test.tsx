import { fireEvent, screen } from '@testing-library/react-native';
import { animateToRegion } from '../../../../test/maps-mock';
import { renderComponent } from '../../../../test/render-component';
import { NativeMapView } from './NativeMapView';

const WAKAD = { lat: 18.6, lng: 73.76 };
const BANER = { lat: 18.56, lng: 73.79 };

function createMap(center) {
  const markers = [
    { id: 'car', kind: 'car', position: WAKAD, accessibilityLabel: 'Car' },
    { id: 'drop', kind: 'drop', position: BANER, accessibilityLabel: 'Drop' },
  ];
  return (
    <NativeMapView
      accessibilityLabel="Map"
      colorScheme="dark"
      camera={{ kind: 'center', center, spanKm: 2 }}
      markers={markers}
    />
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderComponent(createMap(WAKAD));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  animateToRegion.mockClear();
});

it("gives the native marker the car's coordinate as numbers", () => {
  expect(screen.getByLabelText('Car')).toHaveProp('coordinate', {
    latitude: WAKAD.lat,
    longitude: WAKAD.lng,
  });
});

it('does not move for an equal camera', async () => {
  await screen.rerenderAsync(createMap({ ...WAKAD }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('moves to a changed camera', async () => {
  await screen.rerenderAsync(createMap(BANER));

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: BANER.lat,
    longitude: BANER.lng,
  });
});
