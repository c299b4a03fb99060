import {execFileSync, spawn} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createCertificate} from './certificate';

const ROOT = join(__dirname, '..');

/** The server as it is shipped, in a temporary folder with a certificate of its own. */
export async function buildServer() {
  const folder = mkdtempSync(join(tmpdir(), 'vereda-site-'));
  execFileSync(process.execPath, [join(ROOT, 'server/build.js'), folder]);
  const certificate = await createCertificate();
  writeFileSync(join(folder, 'key.pem'), certificate.key);
  writeFileSync(join(folder, 'cert.pem'), certificate.cert);

  return {
    folder,
    certificate,
    environment: {
      TLS_KEY_FILE: 'key.pem',
      TLS_CERT_FILE: 'cert.pem',
      NODE_EXTRA_CA_CERTS: 'cert.pem',
      NODE_PATH: join(ROOT, 'node_modules'),
    },
    spawn: (args: string[], environment: NodeJS.ProcessEnv) =>
      spawn(process.execPath, ['main.js', ...args], {
        cwd: folder,
        env: {...process.env, ...environment},
      }),
    remove: () => rmSync(folder, {recursive: true}),
  };
}

export type BuiltServer = Awaited<ReturnType<typeof buildServer>>;
