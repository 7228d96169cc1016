import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/render-component';
import { Button } from './Button';

it('ignores a second press that lands before the next render', async () => {
  const onPress = jest.fn().mockResolvedValue(undefined);
  await renderComponent(<Button label="Publish" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Publish' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});
