import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../test/render-component';
import { DateField, TimeField } from '../../design-system';

/** Opens the field's picker, and returns the props that the native picker received. */
async function openPicker(field) {
  await renderComponent(field);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Leaves' }));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

it('opens the picker on the Indian time of day', async () => {
  const picker = await openPicker(<TimeField label="Leaves" value="08:30" onChange={jest.fn()} />);

  expect(picker.value.toISOString()).toMatch(/T03:00:00/);
});

it('reports the Indian date of the picked instant', async () => {
  const onChange = jest.fn();
  const picker = await openPicker(
    <DateField label="Leaves" value="2027-01-08" onChange={onChange} />,
  );

  picker.onValueChange({}, new Date('2027-01-11T19:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});
