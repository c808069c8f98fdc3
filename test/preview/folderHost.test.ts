import * as fs from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { startFolderHost } from '../../dev/folderHost';
import { listenOnLoopback } from '../../dev/loopback';

const PREVIEW = 'http://localhost:8081';
const OTHER_PAGE = 'http://localhost:8082';

const home = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'unstow-')));
const [inside, outside] = [`${home}/phone`, `${home}/phone-backup`];
let host;

beforeAll(async () => {
  fs.mkdirSync(`${inside}/DCIM`, { recursive: true });
  fs.mkdirSync(outside);
  fs.writeFileSync(`${inside}/DCIM/50% #1 🐊.jpg`, 'a photo');
  fs.writeFileSync(`${outside}/diary.txt`, 'private');
  fs.symlinkSync(outside, `${inside}/way-out`);
  fs.symlinkSync(`${outside}/diary.txt`, `${inside}/DCIM/diary.jpg`);
  fs.symlinkSync(`${outside}/not-yet`, `${inside}/dangling`);
  fs.symlinkSync(`${inside}/DCIM`, `${inside}/Camera`);
  fs.symlinkSync(inside, `${home}/shortcut`);
  host = await startFolderHost(`${home}/shortcut`, PREVIEW);
});

afterAll(async () => {
  await host.stop();
  fs.rmSync(home, { recursive: true });
});

const ask = (route, { query = {}, headers = { Origin: PREVIEW }, body } = {}) =>
  new Promise((resolve, reject) => {
    const search = new URLSearchParams({ token: host.token, ...query });
    const options = { method: body ? 'POST' : 'GET', headers, agent: false };
    request(`http://127.0.0.1:${host.port}/${route}?${search}`, options, async (response) =>
      resolve({ status: response.statusCode, text: await text(response) }),
    )
      .on('error', reject)
      .end(body);
  });

const call = (name, args) => ask(`engine/${name}`, { body: JSON.stringify(args) });

test('servers listen on loopback only', async () => {
  const server = await listenOnLoopback();
  await server.stop();
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

test('it runs the engine and serves files inside the folder', async () => {
  const path = `${inside}/Camera/50% #1 🐊.jpg`;
  const stamps = await call('statFiles', { paths: [path, `${inside}/new/folder/none.jpg`] });
  expect(JSON.parse(stamps.text)).toMatchObject([{ path, sizeBytes: 7 }, null]);
  const asPicture = { query: { path }, headers: { Referer: `${PREVIEW}/` } };
  expect(await ask('file', asPicture)).toEqual({ status: 200, text: 'a photo' });
});

test.each([
  ['no token', () => ({ query: { token: '' } })],
  ['another token', () => ({ query: { token: '0'.repeat(host.token.length) } })],
  ['no origin', () => ({ headers: {} })],
  ['another origin', () => ({ headers: { Origin: OTHER_PAGE, Referer: PREVIEW } })],
  ['another referer', () => ({ headers: { Referer: OTHER_PAGE } })],
  ['another host name', () => ({ headers: { Origin: PREVIEW, Host: `localhost:${host.port}` } })],
])('a request with %s is refused', async (_, oddity) => {
  const body = JSON.stringify({ folder: inside, bytes: 10 });
  expect(await ask('engine/fillReserve', { body, ...oddity() })).toMatchObject({ status: 403 });
  expect(await ask('folder', oddity())).toMatchObject({ status: 403 });
  expect(fs.existsSync(`${inside}/reserve`)).toBe(false);
});

test.each([
  ['a folder whose name starts alike', `${outside}/diary.txt`],
  ['the parent', home],
  ['a way up', `${inside}/DCIM/../../phone-backup/diary.txt`],
  ['a relative way up', '../phone-backup/diary.txt'],
  ['two dots', '..'],
  ['a linked folder', `${inside}/way-out/diary.txt`],
  ['a new folder behind a link', `${inside}/way-out/new/file`],
  ['a linked file', `${inside}/DCIM/diary.jpg`],
  ['a link to nothing yet', `${inside}/dangling`],
  ['a link by its bare name', 'way-out'],
])('%s is refused, wherever a call carries it', async (_, path) => {
  const answers = await Promise.all([
    ask('file', { query: { path } }),
    call('statFiles', { paths: [`${inside}/DCIM`, path] }),
    call('openListing', { roots: [path] }),
    call('fillReserve', { folder: path, bytes: 10 }),
    call('createBatch', { volume: path, batch: 'one', record: '{}' }),
    call('restore', { volume: inside, batch: 'one', files: [{ heldName: 'a', path }] }),
    call('aCallAddedLater', { groups: [[{ anyName: path }]] }),
    call('aCallAddedLater', { sizeByPath: { [path]: 1 } }),
  ]);
  for (const answer of answers)
    expect(answer).toEqual({ status: 403, text: `The preview may not reach outside ${inside}.` });
  expect(fs.readdirSync(outside)).toEqual(['diary.txt']);
});

test('a bare name is in the folder, not wherever the preview was started', async () => {
  const bytesIn = async (path) => (await call('measureFolder', { path })).text;
  expect(await bytesIn('.')).toBe(await bytesIn(inside));
  expect(await bytesIn('DCIM')).toBe('7');
});

test('a call’s name is one word, so it cannot bring arguments of its own', async () => {
  const name = encodeURIComponent(`measureFolder ${JSON.stringify({ path: outside })}\n1 x`);
  expect(await call(name, {})).toMatchObject({ status: 404 });
});
