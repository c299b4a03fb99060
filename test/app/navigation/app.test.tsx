import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Fragment, useState} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  TextInput,
} from 'react-native';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useEvery} from '@core/hooks';
import {
  Button,
  Page,
  Sheet,
  TextField,
  useConfirm,
  useToast,
} from '@shared/components';
import {createApp} from '../../../src/App';
import {memoryDevice} from '../../support/memoryDevice';
import {createMemoryServer} from '../../support/memoryServer';
import {TestPhone} from '../../support/TestPhone';
import {nodeCiphers} from '../device/nodeCiphers';

jest.mock('@features/today', () => ({
  todayScreens: {Today: MockToday, Writing: MockWriting},
}));
// Its chart library ships only as a module that this Jest project cannot load.
jest.mock('@features/metrics', () => ({metricsScreens: {}}));

const server = createMemoryServer();
const poll = jest.fn();
let phone: TestPhone;
let backListeners, ui, isBroken;

function MockToday({navigation}) {
  if (isBroken) {
    throw new Error('Cannot read Rosa');
  }
  return (
    <Button label="Write" onPress={() => navigation.navigate('Writing')} />
  );
}

function MockWriting() {
  const [note, setNote] = useState('');
  ui = {toast: useToast(), confirm: useConfirm()};
  useEvery(MINUTE_MS, poll);
  return (
    <Page title="Visit">
      <Sheet visible title="New note" onClose={() => setNote('')}>
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </Page>
  );
}

const wait = (ms = 0) => act(() => phone.wait(ms));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const pressBack = () =>
  act(async () => backListeners.findLast(listener => listener()));

function press(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  return wait();
}

beforeEach(async () => {
  // Reanimated warns of every dependency list in the sheet library.
  jest.spyOn(console, 'warn').mockImplementation();
  backListeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, added) => {
    backListeners.push(added);
    return {
      remove: () => backListeners.splice(backListeners.indexOf(added), 1),
    };
  });

  phone = new TestPhone(server);
  phone.ciphers = {...nodeCiphers, argon2id: async secret => secret};
  const App = createApp({
    ...memoryDevice(phone, {isDead: false}),
    views: {SafeArea: Fragment, SheetTextInput: TextInput},
  });
  render(<App />);
  await wait();
  type('Email', server.agent.email);
  type('Password', server.agent.password);
});

test('behind the lock, the work is out of the window, still and silent, and the back button cannot reach it', async () => {
  isBroken = false;
  await press('Sign in');
  await press('Write');
  type('Note', 'Back on Friday');
  const [work] = screen.UNSAFE_getAllByType('RNSScreen');

  await wait(15 * MINUTE_MS);
  poll.mockClear();
  act(() => {
    ui.toast('Rosa is booked');
    void ui.confirm({title: 'Check in?', confirmLabel: 'Check in'});
  });
  await pressBack();
  await wait(5 * MINUTE_MS);
  expect(work).toHaveProp('activityState', 0);
  expect(poll).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  type('Password', server.agent.password);
  await press('Unlock');
  await press('Check in');
  await wait(MINUTE_MS);
  expect(work).toContainElement(screen.getByDisplayValue('Back on Friday'));
  expect(work).toContainElement(screen.getByText('Rosa is booked'));
  expect(poll).toHaveBeenCalledTimes(1);

  await wait(15 * MINUTE_MS);
  type('Password', server.agent.password);
  await press('Unlock');
  expect(screen.queryByText('Rosa is booked')).toBeNull();
});

test('a screen that cannot render is reported by its name, leaves the tabs, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  isBroken = true;
  await press('Sign in');
  expect(phone.crashReports).toEqual(['render.Today']);
  expect(screen.getByRole('tab', {name: 'Applications'})).toBeTruthy();

  isBroken = false;
  await press('Try again');
  expect(screen.getByRole('button', {name: 'Write'})).toBeTruthy();
});
