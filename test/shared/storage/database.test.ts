import { openDatabase } from '@/shared/storage/database';
import { MIGRATIONS, TABLES } from '@/shared/storage/schema';
import { openTestSqlite } from '@test/support/sqlite';

const insert = (text) => ({ sql: 'INSERT INTO notes VALUES (?)', params: [text] });

async function openWithNotes() {
  const sqlite = await openTestSqlite();
  const database = await openDatabase(sqlite);
  await sqlite.execAsync('CREATE TABLE notes (text TEXT NOT NULL)');
  return { sqlite, database };
}

test('migrations run once, and make every table', async () => {
  const sqlite = await openTestSqlite();
  await openDatabase(sqlite);
  const database = await openDatabase(sqlite);

  expect(await database.read('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  const made = await database.read("SELECT name FROM sqlite_master WHERE type = 'table'");
  expect(made.map(({ name }) => name).sort()).toEqual(TABLES.map(({ name }) => name).sort());
});

test('a migration that is cut short leaves nothing behind, and the next start finishes it', async () => {
  const sqlite = await openTestSqlite();
  let commits = 0;
  const dying = {
    ...sqlite,
    execAsync: (sql) => (sql === 'COMMIT' && ++commits === 3 ? Promise.reject(new Error('disk full')) : sqlite.execAsync(sql)),
  };

  await expect(openDatabase(dying)).rejects.toThrow('disk full');
  expect(await sqlite.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
  expect(await (await openDatabase(sqlite)).read('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a failed write is undone whole, and takes no simultaneous write with it', async () => {
  const { database } = await openWithNotes();
  const results = await Promise.allSettled([database.write([insert('half'), insert(null)]), database.write([insert('whole')])]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await database.read('SELECT text FROM notes')).toEqual([{ text: 'whole' }]);
});

test('after a wipe the file holds no trace, and work still in flight can write nothing', async () => {
  const { sqlite, database } = await openWithNotes();
  await database.write([insert('fever on day three')]);
  await database.destroy();
  await sqlite.execAsync('CREATE TABLE notes (text TEXT NOT NULL)');

  await expect(database.write([insert('fever again')])).rejects.toThrow('wiped');
  expect(Buffer.from(sqlite.exportFile()).includes('fever')).toBe(false);
});
