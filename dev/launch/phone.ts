import { networkInterfaces } from 'node:os';

import { runProgram } from '@stillgrass/server/program';

import { DEV_DATABASE, readPorts, ROOT, runBeside } from './launch';
import { localAddressAmong } from './localAddress';
import { startDevServer } from '../server/startDevServer';

runProgram(async () => {
  const { PORT, PREVIEW_PORT } = await readPorts();
  const HOST = process.env.HOST || localAddressAmong(networkInterfaces());
  const server = await startDevServer({ databaseName: DEV_DATABASE, port: PORT, samplePosts: true, env: { ...process.env, HOST } });
  await runBeside(server, {
    project: ROOT,
    port: PREVIEW_PORT,
    flags: [['127.0.0.1', 'localhost'].includes(HOST) ? '--localhost' : '--lan'],
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: HOST },
    interactive: true,
    address: `exp://${HOST}:${PREVIEW_PORT}`,
  });
});
