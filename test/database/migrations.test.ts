import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyDatabase } from '../../database/copy';
import { migrate, MIGRATIONS } from '../../database/migrations';
import { openNodeSqlite } from '../../dev/host/nodeSqlite';
import { PROJECT_ROOT } from '../../dev/projectRoot';
import { afterTest } from '../support/afterTest';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';

const released = (name) => readFileSync(join(PROJECT_ROOT, 'test/database/v1', name), 'utf8');
const TEN_DAYS_AFTER_SAVING = Date.UTC(2027, 0, 17, 13);

async function databaseOf(sql = '') {
  const connection = openNodeSqlite();
  afterTest(connection.close);
  await connection.exec(sql);
  return connection;
}

async function phoneThatSaved(sql) {
  const phone = memoryPhone();
  const connection = await phone.device.openDatabase('disk');
  await connection.exec(sql);
  await connection.close();
  return phone;
}

const schemaOf = (connection) =>
  connection.query('SELECT type, name, sql FROM sqlite_master ORDER BY name', []);

async function everythingIn(connection) {
  const schema = await schemaOf(connection);
  const tables = schema.filter(([type]) => type === 'table');
  return {
    schema,
    version: await connection.query('PRAGMA user_version', []),
    rows: await Promise.all(
      tables.map(([, name]) => connection.query(`SELECT * FROM ${name}`, [])),
    ),
  };
}

describe('what version 1 saved', () => {
  test('opens with its files, bin, keeps, history and settings', async () => {
    const phone = await phoneThatSaved(released('unstow.sql'));
    phone.conditions.passedMs = TEN_DAYS_AFTER_SAVING - Date.now();
    phone.conditions.ejectedVolumes = [phone.card];
    const app = await phone.launch();

    expect(await app.files.page({}, 'largest', 0, 1)).toMatchObject([
      { name: 'film.mp4', sizeBytes: 2 ** 32 + 1 },
    ]);
    expect(await app.files.categories({})).toMatchObject({
      video: { count: 1 },
      audio: { count: 1 },
      download: { count: 1 },
    });
    expect(await app.bin.items()).toMatchObject([
      { originalPath: `${phone.card}/DCIM/🐊.mp4`, daysLeft: 20, available: false },
      { originalPath: `${phone.card}/Download/50% #1.zip` },
    ]);
    expect(await app.keeps.list()).toEqual([{ path: phone.at('Music'), reason: 'folder' }]);
    expect(await app.timeline.list()).toMatchObject([{ day: '2027-01-07' }]);
    expect(await app.watch.list()).toMatchObject([
      { path: phone.at('Download'), limitBytes: 10e6 },
    ]);
    expect(await app.autoClean.config()).toMatchObject({ enabled: true, frequency: 'daily' });
    expect([await app.scan.run(), phone.problems]).toEqual([{ status: 'done' }, []]);
  });

  test('migrates to the schema of a new install', async () => {
    const [old, fresh] = [await databaseOf(released('unstow.sql')), await databaseOf()];
    for (const connection of [old, fresh]) await migrate(connection);
    expect(await schemaOf(old)).toEqual(await schemaOf(fresh));
  });

  test('has a bin record from which its files are restored', async () => {
    const phone = realPhone();
    phone.conditions.passedMs = TEN_DAYS_AFTER_SAVING - Date.now();
    phone.write('.unstow/batch/.record', { content: released('record.txt') });
    phone.write('.unstow/batch/1-🐊.mp4', { content: 'film' });
    const { bin } = await phone.launch();

    expect(await bin.items()).toMatchObject([{ daysLeft: 20 }]);
    await bin.restore(await bin.items());
    expect(phone.read('DCIM/🐊.mp4')).toBe('film');
  });
});

test('the columns that drizzle declares are the real ones', async () => {
  const connection = await databaseOf();
  await migrate(connection);
  const folder = join(PROJECT_ROOT, 'database/schema');
  const tables = readdirSync(folder)
    .flatMap((name) => Object.values(jest.requireActual(join(folder, name))))
    .filter((value) => is(value, SQLiteTable))
    .map(getTableConfig);
  expect(tables.map(({ name }) => name)).toContain('bin_items');

  for (const { name, columns } of tables) {
    const real = await connection.query(
      'SELECT name, lower(type), "notnull" OR pk FROM pragma_table_info(?)',
      [name],
    );
    const isView = (await schemaOf(connection)).some(
      ([type, found]) => type === 'view' && found === name,
    );
    const declared = columns.map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull && !isView),
    ]);
    // An optional column that only plain SQL uses may go undeclared.
    const needed = real.filter(
      ([found, , required]) => required || columns.some((column) => column.name === found),
    );
    expect({ [name]: declared.sort() }).toEqual({ [name]: needed.sort() });
  }
});

test('a database from a newer version is refused, and left as it was', async () => {
  const sql = `${released('unstow.sql')} PRAGMA user_version = ${MIGRATIONS.length + 1}`;
  const phone = await phoneThatSaved(sql);
  await expect(phone.launch()).rejects.toThrow('A newer version of Unstow saved this data');

  const saved = await phone.device.openDatabase('disk');
  afterTest(saved.close);
  expect(await everythingIn(saved)).toEqual(await everythingIn(await databaseOf(sql)));
});

test('a later migration runs once, and wholly or not at all', async () => {
  const connection = await databaseOf(released('unstow.sql'));
  const before = await everythingIn(connection);
  await expect(migrate(connection, [...MIGRATIONS, 'DELETE FROM keeps; oops'])).rejects.toThrow(
    'syntax error',
  );
  expect(await everythingIn(connection)).toEqual(before);

  const later = [...MIGRATIONS, 'CREATE TABLE later (n); INSERT INTO later VALUES (1)'];
  await migrate(connection, later);
  await migrate(connection, later);
  expect(await connection.query('SELECT n FROM later', [])).toEqual([[1]]);
});

test('the copy that a full disk calls for loses no row, digit, index or trigger', async () => {
  const from = await databaseOf(`${released('unstow.sql')}
    CREATE TABLE many AS WITH RECURSIVE n(at) AS (VALUES (1) UNION ALL SELECT at + 1 FROM n WHERE at < 20001)
    SELECT 9007199254740992 + at AS large, '["🐊"]' AS text, NULL AS absent FROM n`);
  const to = await databaseOf(`${released('unstow.sql')} CREATE TABLE outdated (n)`);
  await copyDatabase(from, to);
  expect(await everythingIn(to)).toEqual(await everythingIn(from));
});
