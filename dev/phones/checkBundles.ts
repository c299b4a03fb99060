// Bundles the app as a release build would, and compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {unshippableSources} from './unshippableSources';

const ROOT = join(__dirname, '../..');
const OUTPUT = join(ROOT, 'build/bundles');
const CLI = join(ROOT, 'node_modules/react-native/cli.js');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(program: string, ...args: string[]) {
  execFileSync(program, args, {
    cwd: ROOT,
    env: {...process.env, VEREDA_SERVER_URL: 'https://vereda.example.org'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function check(platform: string) {
  const bundle = join(OUTPUT, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = join(OUTPUT, `${platform}.hbc`);

  run(
    process.execPath,
    CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Release builds leave minifying to Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  );
  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const strays = unshippableSources(sources, ROOT);
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }

  run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, bundle);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB`);
}

mkdirSync(OUTPUT, {recursive: true});
check('android');
check('ios');
