// @dr.pogodin/react-native-fs in memory, with the refusals that it has on iOS.
export const DocumentDirectoryPath = '/documents';
export const ExternalDirectoryPath = '/external';

export const disk = new Map<string, {base64?: string; isBackedUp?: boolean}>();

const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

function entryAt(path: string) {
  const entry = disk.get(path);
  if (!entry) {
    throw new Error('ENOENT');
  }
  return entry;
}

export const exists = async (path: string) => disk.has(path);

export async function mkdir(
  path: string,
  options?: {NSURLIsExcludedFromBackupKey?: boolean},
) {
  disk.set(path, {isBackedUp: !options?.NSURLIsExcludedFromBackupKey});
}

export const writeFile = jest.fn(
  async (path: string, content: string, encoding: BufferEncoding = 'utf8') => {
    entryAt(parentOf(path));
    disk.set(path, {base64: Buffer.from(content, encoding).toString('base64')});
  },
);

export const readFile = async (path: string, encoding?: BufferEncoding) =>
  Buffer.from(entryAt(path).base64!, 'base64').toString(encoding);

export async function moveFile(from: string, to: string) {
  if (disk.has(to)) {
    throw new Error('EEXIST');
  }
  disk.set(to, entryAt(from));
  disk.delete(from);
}

export async function readdir(folder: string) {
  entryAt(folder);
  return [...disk.keys()]
    .filter(path => parentOf(path) === folder)
    .map(path => path.slice(folder.length + 1));
}

export const unlink = jest.fn(async (target: string) => {
  entryAt(target);
  for (const path of disk.keys()) {
    if (`${path}/`.startsWith(`${target}/`)) {
      disk.delete(path);
    }
  }
});
