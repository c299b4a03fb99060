import {EventEmitter} from 'node:events';
import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {DeviceContext} from '@core/device/context';
import {WorkspaceContext} from '@core/hooks/session';
import {useNow} from '@core/hooks/time';

const clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('a screen follows the time while in view, and does not render while covered', async () => {
  const events = new EventEmitter();
  let isFocused = true;
  events.on('focus', () => (isFocused = true));
  events.on('blur', () => (isFocused = false));
  const screen = {
    isFocused: () => isFocused,
    addListener(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
  };
  const wait = minutes =>
    act(async () => jest.advanceTimersByTime(minutes * MINUTE_MS));
  const rendered = [];
  await renderHook(() => rendered.push(useNow(MINUTE_MS) / MINUTE_MS), {
    wrapper: ({children}) => (
      <DeviceContext value={{clock}}>
        <WorkspaceContext value={{clock}}>
          <NavigationContext value={screen}>{children}</NavigationContext>
        </WorkspaceContext>
      </DeviceContext>
    ),
  });

  await act(async () => events.emit('focus'));
  await wait(1);
  await act(async () => events.emit('blur'));
  await wait(5);
  expect(rendered).toEqual([0, 1]);

  await act(async () => events.emit('focus'));
  await wait(1);
  expect(rendered).toEqual([0, 1, 6, 7]);
});
