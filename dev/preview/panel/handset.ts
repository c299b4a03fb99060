import {createRef} from 'react';
import {openConditions} from '../device/conditions';
import {eraseDisk} from '../device/disk';

/** Changes a field as typing would. React ignores a plain change of `value`. */
function type(input: HTMLInputElement, text: string) {
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', {bubbles: true}));
}

/** The panel's hold on one phone, which runs in a frame of its own. */
export function createHandset(name: string) {
  const frame = createRef<HTMLIFrameElement>();
  const address = `/?phone=${name}`;
  const go = (to: string) => frame.current?.contentWindow?.location.replace(to);
  const findInput = (selector: string) =>
    Array.from(
      frame.current?.contentDocument?.querySelectorAll('input') ?? [],
    ).findLast(input => input.matches(selector) && input.checkVisibility());

  return {
    name,
    frame,
    address,
    conditions: openConditions(name),
    restart: () => go(address),
    async erase() {
      go('about:blank');
      await eraseDisk(name);
      go(address);
    },
    /** Fills in what the phone is asking for, and says what that was. */
    fillIn(login: {email: string; password: string}) {
      const email = findInput('[type=email], [autocomplete=username]');
      const password = findInput(
        '[type=password], [autocomplete=current-password]',
      );
      if (!password) {
        return 'nothing';
      }
      if (email) {
        type(email, login.email);
      }
      type(password, login.password);
      password.focus();
      return email ? 'login' : 'password';
    },
  };
}

export type Handset = ReturnType<typeof createHandset>;
