import {compilePattern} from '@vereda/domain/forms/pattern';

afterEach(() => jest.restoreAllMocks());

it('judges each text by itself where, as on Hermes, a typed array made from a set is empty', () => {
  jest
    .spyOn(Int32Array, 'from')
    .mockImplementation(items => new Int32Array('length' in items ? items : 0));
  const isDigits = compilePattern('\\d+');

  expect(['12', 'ab', '1.2', '345'].map(isDigits)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
