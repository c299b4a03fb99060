import QuickCrypto from 'react-native-quick-crypto';
import type {Encodings} from './ciphers';

/**
 * These run in C++. The library's Buffer converts a byte at a time in
 * JavaScript, which on Hermes would be most of the time that a vault takes to open.
 */
export const encodings: Encodings = {
  toBytes: (text, encoding) =>
    new Uint8Array(QuickCrypto.binaryLikeToArrayBuffer(text, encoding)),
  toText: (bytes, encoding) =>
    QuickCrypto.ab2str(QuickCrypto.toArrayBuffer(bytes), encoding),
};
