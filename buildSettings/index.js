const {existsSync, readFileSync} = require('node:fs');
const {join, resolve} = require('node:path');
const {parseEnv} = require('node:util');
const {z} = require('zod');
const {version} = require('../package.json');

const ROOT = join(__dirname, '..');

const ADDRESS = 'must be an address such as https://vereda.example.org';
const httpsAddress = z
  .url({protocol: /^https$/, hostname: /^[a-z0-9.-]+$/, error: ADDRESS})
  .refine(url => !/[?#@]/.test(url), ADDRESS)
  .transform(url => new URL(url).href.replace(/\/+$/, ''));

const pins = z
  .string()
  .transform(list => [...new Set(list.split(/[\s,]+/).filter(Boolean))])
  .pipe(
    z
      .array(
        z
          .string()
          .regex(/^[A-Za-z0-9+/]{43}=$/, 'must be SHA-256 hashes in base64'),
      )
      .min(2, 'needs a backup pin, or a lost key would cut every phone off'),
  );

const BUILD_NUMBER = 'must be a whole number from 1 to 2100000000';
const variablesSchema = z.object({
  VEREDA_SERVER_URL: httpsAddress,
  VEREDA_CERTIFICATE_PINS: pins.default([]),
  VEREDA_BUILD_NUMBER: z.coerce
    .number(BUILD_NUMBER)
    .int(BUILD_NUMBER)
    .min(1)
    .max(2_100_000_000)
    .default(1),
});

/** Variables from `.env.phone`, under those of the environment. Blank means unset. */
function readVariables(environment, root) {
  const file = join(root, '.env.phone');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  // Node 20 would lose the setting that follows a line of spaces.
  const saved = parseEnv(text.trim().replace(/[\r\n]\s*/g, '\n'));
  return Object.fromEntries(
    [...Object.entries(saved), ...Object.entries(environment)].filter(
      ([, value]) => value?.trim(),
    ),
  );
}

function readSettings(environment = process.env, root = ROOT) {
  const variables = readVariables(environment, root);
  const {data, error} = variablesSchema.safeParse(variables);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(`${path[0]} ${message}. See docs/phones.md.`);
  }
  const keystore = variables.VEREDA_ANDROID_KEYSTORE;

  return {
    version,
    buildNumber: data.VEREDA_BUILD_NUMBER,
    serverUrl: data.VEREDA_SERVER_URL,
    serverHost: new URL(data.VEREDA_SERVER_URL).hostname,
    pins: data.VEREDA_CERTIFICATE_PINS,
    mapsKeys: {
      android: variables.VEREDA_ANDROID_MAPS_KEY?.trim(),
      ios: variables.VEREDA_IOS_MAPS_KEY?.trim(),
    },
    androidSigning: keystore && {
      keystore: resolve(root, keystore),
      keystorePassword: variables.VEREDA_ANDROID_KEYSTORE_PASSWORD,
      alias: variables.VEREDA_ANDROID_KEY_ALIAS,
      password:
        variables.VEREDA_ANDROID_KEY_PASSWORD ??
        variables.VEREDA_ANDROID_KEYSTORE_PASSWORD,
    },
  };
}

/** What Babel writes into index.js. */
const bundleVariables = ({serverUrl, mapsKeys} = readSettings()) => ({
  VEREDA_SERVER_URL: serverUrl,
  VEREDA_MAP_PLATFORMS: Object.keys(mapsKeys)
    .filter(platform => mapsKeys[platform])
    .join(),
});

module.exports = {bundleVariables, readSettings};
