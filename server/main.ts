import { buildServer } from './buildServer';
import { openDatabase } from './database/openDatabase';
import { listen } from './http/listen';
import { openPhotoFolder } from './photos/photoFolder';
import { runProgram, stopRequested } from './program';
import { readEnvironment, settingsSchema } from './settings';
import { createHttpUpstream } from './weather/upstream';

runProgram(async () => {
  const settings = readEnvironment(settingsSchema, process.env);
  const server = buildServer({
    settings,
    upstream: createHttpUpstream(settings.WEATHER_URL),
    photos: await openPhotoFolder(settings.PHOTO_DIR),
    db: await openDatabase(settings),
    now: () => new Date(),
    logStream: process.stdout,
  });
  await Promise.all([stopRequested(), listen(server, settings)]);
  await server.close();
});
