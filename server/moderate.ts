import { openDatabase } from './database/openDatabase';
import { parseCommand } from './moderation/commands';
import { openPhotoFolder } from './photos/photoFolder';
import { runProgram } from './program';
import { readEnvironment, settingsSchema } from './settings';

runProgram(async () => {
  const command = parseCommand(process.argv.slice(2));
  const settings = readEnvironment(settingsSchema.pick({ DATABASE_URL: true, DATABASE_CONNECTIONS: true, PHOTO_DIR: true }), process.env);
  const photos = await openPhotoFolder(settings.PHOTO_DIR);
  const db = await openDatabase(settings);
  console.log(await command({ db, photos, now: () => new Date() }).finally(() => db.destroy()));
});
