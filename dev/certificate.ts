import {generate} from 'selfsigned';
import {Agent, fetch as undiciFetch} from 'undici';

export interface Certificate {
  key: string;
  cert: string;
}

const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** A self-signed certificate for localhost and 127.0.0.1, in PEM. */
export async function createCertificate(): Promise<Certificate> {
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {name: 'basicConstraints', cA: false},
      {name: 'extKeyUsage', serverAuth: true},
      {
        name: 'subjectAltName',
        altNames: [
          {type: DNS_NAME, value: 'localhost'},
          {type: IP_ADDRESS, ip: '127.0.0.1'},
        ],
      },
    ],
  });
  return {key: pems.private, cert: pems.cert};
}

/** A fetch that trusts this certificate and no other. */
export function fetchTrusting(cert: string): typeof fetch {
  const dispatcher = new Agent({connect: {ca: cert}});
  const trusting: typeof undiciFetch = (input, init) =>
    undiciFetch(input, {...init, dispatcher});
  // undici declares its own copies of the standard Request and Response types.
  return trusting as unknown as typeof fetch;
}
