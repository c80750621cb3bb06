// @dr.pogodin/react-native-fs ships no Jest mock. This one follows its iOS source, the stricter platform.
export const DocumentDirectoryPath = '/app/Documents';
export const TemporaryDirectoryPath = '/app/tmp/';

export const disk = { files: new Map(), directories: new Set(), freeBytes: 0, isWritable: true };

export function resetDisk() {
  disk.files = new Map();
  disk.directories = new Set(['/app/Documents', '/app/tmp']);
  disk.freeBytes = 10_000_000_000;
  disk.isWritable = true;
}

export function addFile(path, text, mtime = new Date(0)) {
  disk.files.set(path, { bytes: Buffer.from(text), mtime });
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function getFile(path) {
  if (!disk.files.has(path)) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return disk.files.get(path);
}

export const exists = async (path) => disk.files.has(path) || disk.directories.has(path);
export const getFSInfo = async () => ({ freeSpace: disk.freeBytes });
export const mkdir = async (path) => void disk.directories.add(path);
export const readFile = async (path, encoding) => getFile(path).bytes.toString(encoding);
export const readdir = async (path) => (await readDir(path)).map((entry) => entry.name);
export const stat = async (path) => ({ size: getFile(path).bytes.length });

export async function readDir(directoryPath) {
  const parentPath = directoryPath.replace(/\/$/, '');
  if (!disk.directories.has(parentPath)) throw new Error(`ENOENT: no such directory '${parentPath}'`);
  return [...disk.files.keys(), ...disk.directories]
    .filter((path) => getParentPath(path) === parentPath)
    .map((path) => ({
      path,
      name: path.slice(parentPath.length + 1),
      mtime: disk.files.get(path)?.mtime ?? new Date(0),
      isFile: () => disk.files.has(path),
    }));
}

export async function writeFile(path, content, encoding) {
  if (!disk.isWritable || !disk.directories.has(getParentPath(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  addFile(path, Buffer.from(content, encoding));
}

export async function moveFile(source, destinationPath) {
  const sourcePath = source.replace(/^file:\/\//, '');
  if (disk.files.has(destinationPath) || !disk.directories.has(getParentPath(destinationPath))) {
    throw new Error(`'${sourcePath}' couldn't be moved to '${destinationPath}'`);
  }
  disk.files.set(destinationPath, getFile(sourcePath));
  disk.files.delete(sourcePath);
}

export async function unlink(path) {
  getFile(path);
  disk.files.delete(path);
}
