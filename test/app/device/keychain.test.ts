import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createKeychain} from '@core/device/native/keychain';
import {disk, mkdir} from './fakeFs';

const mockSecrets = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no prompt'},
  getAllGenericPasswordServices: async () => [...mockSecrets.keys()],
  getGenericPassword: jest.fn(
    async ({service}) =>
      mockSecrets.has(service) && {password: mockSecrets.get(service)},
  ),
  setGenericPassword: jest.fn(async (_account, password, {service}) =>
    mockSecrets.set(service, password),
  ),
  resetGenericPassword: async ({service}) => mockSecrets.delete(service),
}));

const saved = new Map<string, string>();
const preferences = {
  get: jest.fn(async (key: string) => saved.get(key)),
  async set(key: string, value: string) {
    saved.set(key, value);
  },
};
const report = jest.fn();
const launch = () => createKeychain(preferences, {report});

function failReads(times: number) {
  for (let read = 0; read < times; read++) {
    jest
      .mocked(getGenericPassword)
      .mockRejectedValueOnce(new Error('keystore'));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  [mockSecrets, saved, disk].forEach(state => state.clear());
});

test('a secret stays on this phone, and reading it never prompts', async () => {
  await launch().set('vault', 'key');
  expect(jest.mocked(setGenericPassword).mock.calls[0][2]).toStrictEqual({
    service: 'vault',
    accessible: 'this device only',
    storage: 'no prompt',
  });
});

test('a secret is there at the next launch, until it is removed', async () => {
  await launch().set('vault', 'key');
  const keychain = launch();
  expect(await keychain.get('vault')).toBe('key');
  await keychain.remove('vault');
  expect(await keychain.get('vault')).toBeUndefined();
});

test('a secret that does not read back is not reported as saved', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(launch().set('vault', 'key')).rejects.toThrow('did not keep');
});

test('a passing failure is retried, and a lasting one never reads as missing', async () => {
  const keychain = launch();
  await keychain.set('vault', 'key');
  failReads(2);
  expect(await keychain.get('vault')).toBe('key');
  failReads(3);
  await expect(keychain.get('vault')).rejects.toThrow('keystore');
});

describe('with a secret in the keychain and no install marker', () => {
  beforeEach(() => mockSecrets.set('vault', 'key'));

  test('a new install forgets it', async () => {
    expect(await launch().get('vault')).toBeUndefined();
  });

  test('it is kept while there is a store that it may open', async () => {
    await mkdir('/documents/mmkv');
    expect(await launch().get('vault')).toBe('key');
  });

  test('it is kept when the marker cannot be read', async () => {
    preferences.get.mockRejectedValueOnce(new Error('locked'));
    expect(await launch().get('vault')).toBe('key');
    expect(report).toHaveBeenCalledWith('install_check_failed');
  });
});
