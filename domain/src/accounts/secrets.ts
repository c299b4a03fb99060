import {foldText} from '../text/search';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const PIN_DIGITS = 6;

const MIN_UNGUESSED_LENGTH = 6;
const MIN_RUN_LENGTH = 4;

const COMMON_WORDS =
  /p[a@]ssw[o0]rd|contrasena|clave|vereda|administra[dt]or|admin|welcome|bienvenid[ao]|iloveyou|letmein|changeme/g;

const RUNS = [
  '01234567890',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiop',
  'asdfghjkl',
  'zxcvbnm',
  '1q2w3e4r5t6y7u8i9o0p',
  '1qaz2wsx3edc4rfv',
].flatMap(run => [run, [...run].reverse().join('')]);

const isRun = (text: string) => RUNS.some(run => run.includes(text));

const withoutRepeats = (text: string) => text.replace(/(.+?)\1+/g, '$1');

function withoutRuns(text: string) {
  const kept = text.split('');
  for (let start = 0; start + MIN_RUN_LENGTH <= text.length; start++) {
    if (isRun(text.slice(start, start + MIN_RUN_LENGTH))) {
      kept.fill('', start, start + MIN_RUN_LENGTH);
    }
  }
  return kept.join('');
}

/** Asks for no symbols or capitals: only that enough is left without what anyone would try. */
export function passwordProblem(password: string, email: string) {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return 'short';
  }
  if (password.length > MAX_PASSWORD_LENGTH) {
    return 'long';
  }
  const unguessed = [
    COMMON_WORDS,
    ...(email.match(/[a-z]{3,}/g) ?? []),
  ].reduce<string>(
    (rest, known) => rest.split(known).join(''),
    foldText(password).replace(/ /g, ''),
  );
  return withoutRuns(withoutRepeats(unguessed)).length < MIN_UNGUESSED_LENGTH
    ? 'guessable'
    : undefined;
}

export function pinProblem(pin: string) {
  if (pin.length !== PIN_DIGITS || /\D/.test(pin)) {
    return 'incomplete';
  }
  return isRun(pin) || withoutRepeats(pin).length <= PIN_DIGITS / 2
    ? 'guessable'
    : undefined;
}
