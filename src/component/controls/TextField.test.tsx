import { fireEvent, render, screen } from '@testing-library/react-native';
import { DARK, LIGHT } from '../../theme/colors';
import { ColorsContext } from '../../theme/theme';
import { TextField } from './TextField';

const field = (colors, defaultValue) => (
  <ColorsContext value={colors}>
    <TextField label="Note" defaultValue={defaultValue} />
  </ColorsContext>
);
const nativeDefault = () => screen.getByLabelText('Note').props.defaultValue;

test('never writes into the field while typing, and never puts old text back at a change of theme', async () => {
  await render(field(LIGHT, '旧'));
  await fireEvent.changeText(screen.getByLabelText('Note'), '旧xin');
  await screen.rerender(field(LIGHT, '旧xin'));
  expect(nativeDefault()).toBe('旧');
  await screen.rerender(field(DARK, '旧xin'));
  expect(nativeDefault()).toBe('旧xin');
});

test('a phone focuses the field natively, once its view has a window', async () => {
  await render(<TextField label="Note" autoFocus />);
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(true);
});
