import crypto from 'node:crypto';
import {hashRaw} from '@node-rs/argon2';
import {createCiphers} from '@core/device/native/ciphers';

/** The phone's own adapter over Node's crypto, which has no Argon2 before version 24. */
export const nodeCiphers = createCiphers(
  {
    ...crypto,
    argon2(_algorithm, parameters, done) {
      hashRaw(parameters.message, {
        salt: parameters.nonce,
        memoryCost: parameters.memory,
        timeCost: parameters.passes,
        parallelism: parameters.parallelism,
        outputLen: parameters.tagLength,
      }).then(
        key => done(null, key),
        error => done(error, new Uint8Array()),
      );
    },
  },
  Buffer,
  {
    toBytes: (text, encoding) => new Uint8Array(Buffer.from(text, encoding)),
    toText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
  },
);
