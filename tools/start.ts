import { startServer } from '../server/startServer';
import { runCommand } from './command';
import { preparePreview } from './prepare';
import { webFolder } from './webBuild';

void runCommand(async () => {
  preparePreview();
  const { url } = await startServer(webFolder());
  console.log(`\nFellway is at ${url}`);
});
