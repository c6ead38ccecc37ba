import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Where the preview is exported to and served from. */
export const webFolder = (): string => path.resolve(process.env.WEB_BUILD ?? '.cache/web');

export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Exports the preview. It calls the server that it was loaded from, whatever the port. */
export function exportWeb(): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', webFolder()],
    { env: EXPO_ENV, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`The preview did not build.\n${stdout}${stderr}`);
}

if (require.main === module) exportWeb();
