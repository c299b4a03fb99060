import {createFiles} from '@core/device/native/files';
import {disk, unlink, writeFile} from './fakeFs';
import {nodeCiphers} from './nodeCiphers';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFs'));

const files = createFiles(nodeCiphers);
const bytes = Uint8Array.from({length: 256}, (_, byte) => byte);

beforeEach(() => disk.clear());

test('a file keeps every byte, in a folder that backups skip', async () => {
  await files.write('user', 'photo', bytes);
  expect(await files.read('user', 'photo')).toEqual(bytes);
  expect(await files.list('user')).toEqual(['photo']);
  expect(disk.get('/documents/sealed/user')).toEqual({isBackedUp: false});
});

test('a write that fills the disk fails and frees its space', async () => {
  writeFile.mockImplementationOnce(async path => {
    disk.set(path, {base64: 'AAAA'});
    throw new Error('ENOSPC');
  });
  await expect(files.write('user', 'photo', bytes)).rejects.toThrow('ENOSPC');
  expect([...disk.keys()]).toEqual(['/documents/sealed/user']);
});

test('a write that never finishes is neither listed nor read', async () => {
  await new Promise<void>(begun => {
    writeFile.mockImplementationOnce(path => {
      disk.set(path, {base64: 'AAAA'});
      begun();
      return new Promise(() => {});
    });
    void files.write('user', 'photo', bytes);
  });
  expect(await files.list('user')).toEqual([]);
  expect(await files.read('user', 'photo')).toBeUndefined();
});

test('what is absent lists as empty and can be removed', async () => {
  expect(await files.list('nobody')).toEqual([]);
  await expect(files.remove('nobody', 'photo')).resolves.toBeUndefined();
  await expect(files.removeFolder('nobody')).resolves.toBeUndefined();
});

test('a folder that could not be removed is not passed off as gone', async () => {
  await files.write('user', 'photo', bytes);
  unlink.mockRejectedValueOnce(new Error('EIO'));
  await expect(files.removeFolder('user')).rejects.toThrow('EIO');
});
