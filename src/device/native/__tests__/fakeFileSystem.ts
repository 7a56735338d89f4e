/**
 * react-native-fs over a Map, with the iOS module's refusals: a move or copy onto an existing file,
 * a missing source or directory, and the removal of a missing path.
 */
export const files = new Map();
const directories = new Set();

export const DocumentDirectoryPath = '/container/Documents';
export const CachesDirectoryPath = '/container/Caches';

const getDirectory = path => path.slice(0, path.lastIndexOf('/'));

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(CachesDirectoryPath);
}

export const exists = async path => files.has(path) || directories.has(path);

export async function mkdir(path) {
  directories.add(path);
}

export async function readdir(directory) {
  if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
  return [...files.keys()]
    .filter(path => getDirectory(path) === directory)
    .map(path => path.slice(directory.length + 1));
}

export async function readFile(path, encoding) {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path).toString(encoding);
}

export const writeFile = jest.fn(async (path, content, encoding) => {
  if (!directories.has(getDirectory(path))) throw new Error(`ENOENT: ${path}`);
  files.set(path, Buffer.from(content, encoding));
});

export async function copyFile(source, destination) {
  if (files.has(destination)) throw new Error(`EEXIST: ${destination}`);
  await writeFile(destination, await readFile(source, 'base64'), 'base64');
}

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  files.delete(source);
}

export async function unlink(target) {
  if (!(await exists(target))) throw new Error(`ENOENT: ${target}`);
  directories.delete(target);
  [...files.keys()]
    .filter(path => path === target || getDirectory(path) === target)
    .forEach(path => files.delete(path));
}
