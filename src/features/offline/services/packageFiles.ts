import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { CHUNK_BYTES } from '@region';
import { serverUrl } from '@shared/config';
import { DownloadProblem } from '../rules/problems';
import type { PackageFiles } from '../types';

const INCOMING = 'incoming';

// Looked up each time and never stored, since iOS moves it between releases.
const root = (): Directory => new Directory(Paths.document, 'packages');

function createFolder(name: string): Directory {
  const folder = new Directory(root(), name);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export const packageFiles: PackageFiles = {
  async download(path, folder, chunk, signal) {
    // Each try has a file of its own: on Android a cancelled one can go on writing.
    const arriving = new File(createFolder(INCOMING), randomUUID());
    await new Promise((resolve, reject) => {
      const task = File.createDownloadTask(serverUrl() + path, arriving, {
        signal,
        // iOS's background session outlives the app, and would wait for any connection.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten }) => {
          if (bytesWritten <= CHUNK_BYTES) return;
          task.cancel();
          reject(new DownloadProblem({ kind: 'badChunk' }));
        },
      });
      task.downloadAsync().then(resolve, reject);
    });
    if (signal.aborted) return;
    arriving.moveSync(new File(createFolder(folder), `${chunk}.bin`), { overwrite: true });
  },

  async read(folder, chunk) {
    const file = new File(root(), folder, `${chunk}.bin`);
    return file.exists && file.size <= CHUNK_BYTES ? file.bytes() : null;
  },

  async keepOnly(folders) {
    if (!root().exists) return;
    for (const entry of root().list()) {
      if (!folders.includes(entry.name)) entry.delete();
    }
  },

  // iOS gives null when it cannot tell, whatever the type says.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
