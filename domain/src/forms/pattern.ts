import {RE2JS} from 're2js';

// Matching costs the text's length times this, at worst.
const MAX_PROGRAM_SIZE = 2500;

export type Pattern = (text: string) => boolean;

/** A whole-text test that runs in linear time, or undefined for a bad pattern. */
export function compilePattern(source: string): Pattern | undefined {
  try {
    const compiled = RE2JS.compile(source);
    return compiled.programSize() <= MAX_PROGRAM_SIZE
      ? text => compiled.testExact(text)
      : undefined;
  } catch {
    return undefined;
  }
}
