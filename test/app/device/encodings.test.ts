import fc from 'fast-check';
import {encodings} from '@core/device/native/encodings';

// The library's own JavaScript runs here, over a double of its C++.
jest.mock('react-native', () => ({
  Platform: {constants: {reactNativeVersion: {major: 0, minor: 86}}},
}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      stringToBuffer: (text, encoding) =>
        new Uint8Array(Buffer.from(text, encoding)).buffer,
      bufferToString: (buffer, encoding, start, end) =>
        Buffer.from(buffer).toString(encoding, start, end),
    }),
  },
}));

const {toBytes, toText} = encodings;

test('text survives the trip to bytes and back', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const base64 = toText(toBytes(text, 'utf8'), 'base64');
      expect(base64).toBe(Buffer.from(text).toString('base64'));
      expect(toText(toBytes(base64, 'base64'), 'utf8')).toBe(text);
    }),
  );
});

test('a part of a buffer is read without the bytes around it', () => {
  expect(toText(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'hex')).toBe('0203');
});
