import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Ciphers, Files} from '../storage';

const UNFINISHED = '.partial';

const pathOf = (...names: string[]) =>
  [DocumentDirectoryPath, 'sealed', ...names].join('/');

/** iOS excludes a folder at a time from backups; Android's manifest excludes all. */
export const makePrivateFolder = (path: string) =>
  mkdir(path, {NSURLIsExcludedFromBackupKey: true});

export async function removeIfPresent(path: string) {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export function createFiles({toBytes, toText}: Ciphers): Files {
  return {
    async write(folder, name, bytes) {
      const unfinished = pathOf(folder, name + UNFINISHED);
      await makePrivateFolder(pathOf(folder));
      try {
        await writeFile(unfinished, toText(bytes, 'base64'), 'base64');
        await moveFile(unfinished, pathOf(folder, name));
      } catch (error) {
        await removeIfPresent(unfinished);
        throw error;
      }
    },

    async read(folder, name) {
      const path = pathOf(folder, name);
      return (await exists(path))
        ? toBytes(await readFile(path, 'base64'), 'base64')
        : undefined;
    },

    async list(folder) {
      const path = pathOf(folder);
      const names = (await exists(path)) ? await readdir(path) : [];
      return names.filter(name => !name.endsWith(UNFINISHED));
    },

    remove: (folder, name) => removeIfPresent(pathOf(folder, name)),
    removeFolder: folder => removeIfPresent(pathOf(folder)),
  };
}
