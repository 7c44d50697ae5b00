import { Directory, File, Paths } from 'expo-file-system';
import type { PrivateFiles } from '../../ports/attachments-ports';
import { deleteIfPresent, deleteLeftoverMedia, deleteLeftoverPicks } from './temporary-media';

const getUserDirectory = (userId: string) => new Directory(Paths.document, 'attachments', userId);

export const nativePrivateFiles: PrivateFiles = {
  async writeFile(userId, fileName, bytes) {
    const directory = getUserDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(directory, fileName).write(bytes);
  },

  async readFile(userId, fileName) {
    const file = new File(getUserDirectory(userId), fileName);
    return file.exists ? file.bytes() : null;
  },

  deleteFile(userId, fileName) {
    deleteIfPresent(new File(getUserDirectory(userId), fileName));
    return Promise.resolve();
  },

  deleteAllFiles(userId) {
    deleteIfPresent(getUserDirectory(userId));
    deleteLeftoverMedia();
    deleteLeftoverPicks();
    return Promise.resolve();
  },
};
