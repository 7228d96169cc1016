import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/render-component';
import { CodeInput } from './CodeInput';

async function enterCode(text) {
  const onComplete = jest.fn();
  await renderComponent(
    <CodeInput label="Code" length={6} value="" onChange={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

it('submits a pasted code without its separators', async () => {
  expect(await enterCode(' 482-719 ')).toHaveBeenCalledWith('482719');
});

it('does not submit an incomplete code', async () => {
  expect(await enterCode('48271')).not.toHaveBeenCalled();
});
