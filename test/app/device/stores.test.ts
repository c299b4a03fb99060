import {createMMKV, deleteMMKV} from 'react-native-mmkv';
import {createStores} from '@core/device/native/stores';
import {disk} from './fakeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));
jest.mock('react-native-mmkv', () => ({
  deleteMMKV: jest.fn(),
  createMMKV: jest.fn(() => {
    const values = new Map();
    return {
      isEncrypted: true,
      set: values.set.bind(values),
      getBuffer: values.get.bind(values),
      contains: values.has.bind(values),
      remove: values.delete.bind(values),
      clearAll: values.clear.bind(values),
      getAllKeys: () => [...values.keys()],
    };
  }),
}));

const KEY = 'k'.repeat(32);
const nativeKeys = () =>
  jest.mocked(createMMKV).mock.results[0].value.getAllKeys();

beforeEach(() => jest.clearAllMocks());

test('a store opens with AES-256 and recovery, where backups skip it', async () => {
  await createStores().open('vault', KEY);
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'vault',
    encryptionKey: KEY,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  expect(disk.get('/documents/mmkv')).toEqual({isBackedUp: false});
});

test.each(['', 'k'.repeat(31), 'k'.repeat(33), 'ñ'.repeat(32)])(
  'the key %j, which MMKV would weaken, is refused',
  async key => {
    await expect(createStores().open('vault', key)).rejects.toThrow('32 ASCII');
    expect(createMMKV).not.toHaveBeenCalled();
  },
);

test('a store that comes up unencrypted is refused', async () => {
  jest.mocked(createMMKV).mockReturnValueOnce({isEncrypted: false});
  await expect(createStores().open('vault', KEY)).rejects.toThrow(
    'without encryption',
  );
});

test('an id cannot take a new key, even once destroyed', async () => {
  const stores = createStores();
  await stores.open('vault', KEY);
  await stores.destroy('vault');
  await expect(stores.open('vault', 'n'.repeat(32))).rejects.toThrow(
    'another key',
  );
});

test('a view of a larger buffer stores only its own bytes', async () => {
  const store = await createStores().open('vault', KEY);
  store.set('draft', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  expect(store.get('draft')).toEqual(Uint8Array.of(2, 3));
  expect(store.get('other')).toBeUndefined();
});

test('a value is never alone in MMKV, and callers cannot tell', async () => {
  const store = await createStores().open('vault', KEY);
  store.set('draft', Uint8Array.of(1));
  expect(nativeKeys()).toHaveLength(2);
  expect(store.keys()).toEqual(['draft']);
});

test('an open store is emptied now, and deleted at the next launch', async () => {
  const stores = createStores();
  (await stores.open('vault', KEY)).set('draft', Uint8Array.of(1));
  await stores.destroy('vault');
  expect(nativeKeys()).toEqual([]);
  expect(deleteMMKV).not.toHaveBeenCalled();

  await createStores().destroy('vault');
  expect(deleteMMKV).toHaveBeenCalledWith('vault');
});
