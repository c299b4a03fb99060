import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  Button,
  DateField,
  MultiSelectField,
  SelectField,
} from '@shared/components';
import {renderWithUi} from './renderWithUi';

jest.useFakeTimers();

function renderField(Input, initial, props = {}) {
  const seen = {value: initial, atBlur: undefined};
  function Owner() {
    const [value, setValue] = useState(initial);
    seen.value = value;
    return (
      <Input
        label="Answer"
        {...props}
        value={value}
        onChange={setValue}
        onBlur={() => (seen.atBlur = value)}
      />
    );
  }
  renderWithUi(<Owner />);
  return seen;
}

const input = () => screen.getByLabelText('Answer');
const typeKeys = (keys: string) =>
  [...keys].forEach(key =>
    fireEvent.changeText(input(), input().props.value + key),
  );

describe('a date field', () => {
  test.each([
    '07031984',
    '07/03/1984',
    '7/3/1984',
    '07/3/1984',
    '7-3-1984',
    '1984-03-07',
    '٠٧٠٣١٩٨٤',
  ])('reads the keys %s as 7 March 1984', keys => {
    const seen = renderField(DateField, '');
    typeKeys(keys);
    fireEvent(input(), 'blur');
    expect(seen.value).toBe('1984-03-07');
    expect(input()).toHaveDisplayValue('07/03/1984');
  });

  test('keeps a date that does not exist as it was typed', () => {
    const seen = renderField(DateField, '');
    typeKeys('31021984');
    fireEvent(input(), 'blur');
    expect(seen.value).toBe('31/02/1984');
    expect(input()).toHaveDisplayValue('31/02/1984');
  });

  test('leaves the month and year in place while the day is corrected', () => {
    renderField(DateField, '1984-03-17');
    fireEvent.changeText(input(), '1/03/1984');
    expect(input()).toHaveDisplayValue('1/03/1984');
  });
});

describe('a select field', () => {
  const villages = [
    'El Mesón',
    ...Array.from({length: 30}, (_, n) => `Sector ${n}`),
  ];
  const options = villages.map(label => ({value: label, label}));

  test('searches a long list without accents, and reports the blur after the choice', () => {
    const seen = renderField(SelectField, undefined, {options});
    fireEvent.press(input());
    fireEvent.changeText(screen.getByLabelText('Search'), 'meson');
    fireEvent.press(screen.getByRole('radio'));
    expect(seen).toEqual({value: 'El Mesón', atBlur: 'El Mesón'});
    expect(screen.getByRole('button', {name: 'Answer, El Mesón'})).toBeTruthy();
  });

  test('opens a long list with its choice first', () => {
    renderField(SelectField, 'Sector 29', {options});
    fireEvent.press(screen.getByRole('button'));
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  test('with several answers adds and removes each one that is pressed', () => {
    const seen = renderField(MultiSelectField, ['Sector 0'], {
      options: options.slice(0, 3),
    });
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('checkbox', {name: 'Sector 1'}));
    fireEvent.press(screen.getByRole('checkbox', {name: 'Sector 0'}));
    expect(seen.value).toEqual(['Sector 1']);
  });
});

test('a button ignores presses until its work has finished', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise(resolve => (finish = resolve)));
  renderWithUi(<Button label="Submit" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();

  await act(async () => finish());
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(2);
});
