import {RE2JS} from 're2js';

// Matching costs the text's length times this, at worst.
const MAX_PROGRAM_SIZE = 2500;

export type Pattern = (text: string) => boolean;

/** A whole-text test that runs in linear time, or undefined for a bad pattern. */
export function compilePattern(source: string): Pattern | undefined {
  try {
    const compiled = RE2JS.compile(source);
    // Not `testExact`, which gives wrong answers on Hermes: it makes a typed
    // array from a set, and there that array is empty.
    return compiled.programSize() <= MAX_PROGRAM_SIZE
      ? text => compiled.matcher(text).matches()
      : undefined;
  } catch {
    return undefined;
  }
}
