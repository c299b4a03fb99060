import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  Button,
  Sheet,
  TextField,
  useConfirm,
  useToast,
} from '@shared/components';
import {renderWithUi} from './renderWithUi';

jest.useFakeTimers();

function Notes() {
  const [open, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const toast = useToast();
  return (
    <>
      <Button label="Add a note" onPress={() => setOpen(true)} />
      <Button label="Send" onPress={() => toast('Note sent')} />
      <Sheet
        title="New note"
        visible={open}
        dirty={note !== ''}
        onClose={() => setOpen(false)}>
        <TextField
          label="Note"
          value={note}
          onChangeText={text => setNote(text.slice(0, 20))}
        />
      </Sheet>
    </>
  );
}

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const note = () => screen.queryByLabelText('Note');

beforeEach(() => {
  renderWithUi(<Notes />);
});

test('an open sheet hides the page behind it from a screen reader', async () => {
  await press('Add a note');
  expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();

  await press('Close');
  expect(note()).toBeNull();
  expect(screen.getByRole('button', {name: 'Send'})).toBeTruthy();
});

test('a sheet with typed text asks before it closes', async () => {
  await press('Add a note');
  fireEvent.changeText(note(), 'Back on Friday');

  await press('Close');
  await press('Keep editing');
  act(() => jest.advanceTimersByTime(500));
  expect(note()).toHaveDisplayValue('Back on Friday');

  await press('Close');
  await press('Discard');
  act(() => jest.advanceTimersByTime(500));
  expect(
    screen.queryByLabelText('Note', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a field in a sheet shows the value that its owner kept', async () => {
  await press('Add a note');
  fireEvent.changeText(note(), 'x'.repeat(20));
  fireEvent.changeText(note(), 'x'.repeat(21));
  expect(note()).toHaveDisplayValue('x'.repeat(20));
});

test('a question leaves, unconfirmed, with the record that it names', async () => {
  const onAnswer = jest.fn();
  function Draft() {
    const confirm = useConfirm();
    const ask = () =>
      confirm({title: 'Delete Rosa’s draft?', confirmLabel: 'Yes'}).then(
        onAnswer,
      );
    return <Button label="Delete" onPress={ask} />;
  }
  screen.rerender(<Draft />);
  await press('Delete');
  expect(screen.getByText(/Rosa/)).toBeTruthy();

  screen.rerender(<Notes />);
  await act(async () => jest.advanceTimersByTime(500));
  expect(screen.queryByText(/Rosa/, {includeHiddenElements: true})).toBeNull();
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a toast goes away by itself', async () => {
  await press('Send');
  expect(screen.getByText('Note sent')).toBeTruthy();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Note sent')).toBeNull();
});
