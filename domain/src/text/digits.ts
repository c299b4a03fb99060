const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

// Unicode lays out every script's digits in runs of ten, from zero.
function asciiDigit(digit: string) {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero -= 1;
  }
  return String((codePoint - zero) % 10);
}

/** Rewrites the digits of any script, such as ٣ or ३, as 0 to 9. */
export const toAsciiDigits = (text: string) =>
  text.replace(OTHER_DIGITS, asciiDigit);
