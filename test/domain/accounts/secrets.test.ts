import fc from 'fast-check';
import {mailedCode} from '@vereda/domain/accounts/codes';
import {passwordProblem, pinProblem} from '@vereda/domain/accounts/secrets';

const EMAIL = 'ana.trujillo@guayacan.example';

it.each([
  '1234567890',
  '0987654321',
  'aaaaaaaaaaaa',
  'qwertyuiop123',
  'Password123!',
  'Contraseña2027',
  'Vereda2027!',
  'AnaTrujillo85',
  'Guayacán2027',
  'abcabcabcabc',
  '1q2w3e4r5t',
  '            ',
])('finds the password "%s" easy to guess', password => {
  expect(passwordProblem(password, EMAIL)).toBe('guessable');
});

it.each([
  'tres mulas en el río',
  'kT9#mq2Lxw',
  'mañana llueve duro',
  '山の上で珈琲が育つ朝です',
])('accepts the password "%s"', password => {
  expect(passwordProblem(password, EMAIL)).toBeUndefined();
});

it('says when a password is too short or too long', () => {
  expect(passwordProblem('kT9#mq2Lx', EMAIL)).toBe('short');
  expect(passwordProblem('x'.repeat(201), EMAIL)).toBe('long');
});

it.each([
  ['482915', undefined],
  ['48291', 'incomplete'],
  ['48291a', 'incomplete'],
  ['111111', 'guessable'],
  ['123456', 'guessable'],
  ['654321', 'guessable'],
  ['121212', 'guessable'],
  ['112233', 'guessable'],
])('judges the PIN %s', (pin, problem) => {
  expect(pinProblem(pin)).toBe(problem);
});

it('reads a code however it is spaced, in any script’s digits', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(9), fc.constantFrom('', ' ', '-', '\u00a0')), {
        minLength: 8,
        maxLength: 8,
      }),
      fc.constantFrom(0x30, 0x660, 0x966),
      (parts, zero) => {
        const typed = parts.map(
          ([digit, gap]) => String.fromCodePoint(zero + digit) + gap,
        );
        expect(mailedCode.parse(typed.join(''))).toBe(
          parts.map(([digit]) => digit).join(''),
        );
      },
    ),
  );
});
