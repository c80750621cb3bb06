/**
 * In-memory `PhotoFiles`. `files` maps a file name to its base64 content; a moved file contains its
 * source URI. Assign `beforeOperation` a function that throws to inject a fault.
 */
export function createFakePhotoFiles(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));

  const photoFiles = {
    files,
    beforeOperation: () => {},
    getUri: (fileName) => `file:///photos/${fileName}`,
    async listFileNames() {
      await photoFiles.beforeOperation({ name: 'listFileNames' });
      return [...files.keys()];
    },
    async moveFile(sourceUri, fileName) {
      await photoFiles.beforeOperation({ name: 'moveFile', fileName });
      files.set(fileName, Buffer.from(sourceUri).toString('base64'));
    },
    async readBase64(fileName) {
      await photoFiles.beforeOperation({ name: 'readBase64', fileName });
      return files.get(fileName) ?? null;
    },
    async getByteCount(fileName) {
      await photoFiles.beforeOperation({ name: 'getByteCount', fileName });
      return files.has(fileName) ? Buffer.byteLength(files.get(fileName), 'base64') : null;
    },
    async writeBase64(fileName, base64) {
      await photoFiles.beforeOperation({ name: 'writeBase64', fileName });
      files.set(fileName, base64);
    },
    async deleteFile(fileName) {
      await photoFiles.beforeOperation({ name: 'deleteFile', fileName });
      files.delete(fileName);
    },
  };
  return photoFiles;
}
