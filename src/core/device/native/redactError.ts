const ERROR_CLASS = /^[A-Za-z]{0,40}Error$/;
const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** Keeps an error's class and where it was thrown, and nothing that it says. */
export function redactError(thrown: unknown): Error {
  const {name, message, stack} =
    thrown instanceof Error ? thrown : new Error('Not an error');
  const kind = ERROR_CLASS.test(name) ? name : 'Error';
  const frames = (stack ?? '')
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));

  const redacted = new Error(kind);
  redacted.stack = [kind, ...frames].join('\n');
  return redacted;
}
