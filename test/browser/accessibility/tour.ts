import {test, type Phone} from '../support';

type Words = string | RegExp;

/** Runs axe once these words show. */
export const audit = (phone: Phone, words: Words) =>
  test.step(`The screen that says ${words}`, async () => {
    await phone.see(words);
    await phone.expectAccessible();
  });

/** Presses each control in turn, and audits the screens that are given words. */
export async function tour(phone: Phone, steps: [Words, Words?][]) {
  for (const [control, words] of steps) {
    await phone.press(control);
    if (words) {
      await audit(phone, words);
    }
  }
}
