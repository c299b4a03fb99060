import {parsePoint} from '@vereda/domain/text/coordinates';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {searchMatcher} from '@vereda/domain/text/search';

describe('digits', () => {
  it.each([
    'arab',
    'arabext',
    'deva',
    'beng',
    'thai',
    'mymr',
    'fullwide',
    'mathbold',
    'mathmono',
  ])('of the %s script read as 0 to 9', numberingSystem => {
    const format = new Intl.NumberFormat('en', {
      numberingSystem,
      useGrouping: false,
    });
    expect(toAsciiDigits(format.format(1234567890))).toBe('1234567890');
  });
});

describe('an ID number', () => {
  it.each([
    'ab-012.345',
    ' AB 012 345 ',
    'ab٠١٢٣٤٥',
    'ＡＢ０１２３４５',
    'AB\u200b012–345',
  ])('typed as %j is the same number', typed =>
    expect(idNumberKey(typed)).toBe('AB012345'),
  );

  it('keeps leading zeros, every digit of a long number and non-Latin letters', () => {
    expect(idNumberKey('007')).toBe('007');
    expect(idNumberKey('12345678901234567890123')).toBe(
      '12345678901234567890123',
    );
    expect(idNumberKey('жк 123')).toBe('ЖК123');
    expect(idNumberKey('mun\u0303o')).toBe('MUÑO');
  });
});

describe('a search', () => {
  const person = ['María José Núñez', '1.023.456', '+57 300 123 4567'];

  it.each(['', 'maria', 'NUNEZ josé', '1023456', '3001234567', '300 123'])(
    'for %j finds the person',
    query => expect(searchMatcher(query)(...person)).toBe(true),
  );

  it.each(['maria lopez', '999', 'm.*z'])('for %j does not', query =>
    expect(searchMatcher(query)(...person)).toBe(false),
  );
});

describe('coordinates', () => {
  it.each([
    '2.1959, -75.6278',
    '(2.1959°,−75.6278°)',
    '2,1959; -75,6278',
    '2,1959, -75,6278',
  ])('typed as %j are one place', typed => {
    expect(parsePoint(typed)).toEqual({lat: 2.1959, lng: -75.6278});
  });

  it.each(['', '2,19', '95.1, 10.2', 'Garzón'])(
    'typed as %j are no place',
    typed => {
      expect(parsePoint(typed)).toBeUndefined();
    },
  );
});
