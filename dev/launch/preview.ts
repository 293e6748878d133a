import { join } from 'node:path';

import { runProgram } from '@stillgrass/server/program';

import { DEV_DATABASE, readPorts, ROOT, runBeside } from './launch';
import { startDevServer } from '../server/startDevServer';

runProgram(async () => {
  const { PORT, PREVIEW_PORT } = await readPorts();
  const address = `http://localhost:${PREVIEW_PORT}`;
  const server = await startDevServer({
    databaseName: DEV_DATABASE,
    port: PORT,
    previewOrigin: address,
    samplePosts: true,
    env: process.env,
  });
  await runBeside(server, { project: join(ROOT, 'dev'), port: PREVIEW_PORT, flags: ['--web', '--localhost'], interactive: false, address });
});
