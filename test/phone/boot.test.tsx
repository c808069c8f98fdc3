import './nativeViews';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppRegistry } from 'react-native';
import { startEngine } from '../../dev/host/engineProcess';
import { GB } from '../../domain/units';
import { android, keystore, launcher, taskManager } from './nativeModules';

jest.mock('../../device/expo/sqlite', () => ({
  openExpoSqlite: async () => jest.requireActual('../../dev/host/nodeSqlite').openNodeSqlite(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PATIENT = { timeout: 20_000 };
const VIDEO_BYTES = 2 ** 32 + 1;

const scratch = mkdtempSync(join(tmpdir(), 'unstow-phone-'));
const root = join(scratch, 'storage');
const video = join(root, 'Movies/50% #1 🐊.mp4');
const engine = startEngine();
const register = jest.spyOn(AppRegistry, 'registerComponent');
const network = (globalThis.fetch = jest.fn());

beforeAll(() => {
  mkdirSync(dirname(video), { recursive: true });
  writeFileSync(video, '');
  truncateSync(video, VIDEO_BYTES);

  // The owner turns on the switch of whichever settings page opens.
  const granted = new Set();
  launcher.startActivity.mockImplementation(async (page) =>
    granted.add(
      `android.permission.${page.includes('ALL_FILES') ? 'MANAGE_EXTERNAL_STORAGE' : 'PACKAGE_USAGE_STATS'}`,
    ),
  );
  android.checkPermissions.mockImplementation(async (names) =>
    Object.fromEntries(names.map((name) => [name, granted.has(name)])),
  );
  android.callEngine.mockImplementation(engine.transport);
  android.listVolumes.mockResolvedValue([{ root, description: 'Phone', primary: true }]);
  android.measureDisk.mockResolvedValue({
    fileSystemBytes: 110 * GB,
    advertisedBytes: 128 * GB,
    availableBytes: 2 * GB,
  });
  android.privateFolder.mockResolvedValue(scratch);
  android.listApps.mockResolvedValue([]);
  android.queryMedia.mockResolvedValue([]);
  android.uptimeMs.mockImplementation(() => Math.round(performance.now()));
  android.bootCount.mockReturnValue(1);
  keystore.getValueWithKeyAsync.mockResolvedValue(null);

  // The real engine answers in its own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.requireActual('../../index');
}, 300_000);

afterAll(async () => {
  await engine.stop();
  rmSync(scratch, { recursive: true });
});

function launch() {
  const App = register.mock.lastCall[1]();
  render(<App />);
}

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENT));

test('Android can run the background job with no screen', async () => {
  const executionInfo = { eventId: '1', taskName: 'unstow-background' };
  const [[, execute]] = taskManager.addListener.mock.calls;
  await execute({ executionInfo });
  expect(taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result).toBe(
    BackgroundTaskResult.Success,
  );
});

test('a new owner grants access, scans, deletes a file and undoes it', async () => {
  launch();
  await press('Get started');
  await press('Grant');
  await screen.findByText('Usage access');
  await press('Grant');

  await press('Scan');
  await screen.findByText('1 file scanned', {}, PATIENT);
  expect(screen.getByText('126 GB used of 128 GB')).toBeOnTheScreen();

  await press(/Large files/);
  await press('Select 50% #1 🐊.mp4', 'checkbox');
  await press('Delete 1 file · 4.29 GB');
  await screen.findByText('1 item deleted', {}, PATIENT);
  expect(existsSync(video)).toBe(false);
  expect(android.rescanMedia.mock.calls.flat(2)).toContain(video);

  await press('Undo');
  await screen.findByRole('checkbox', { name: 'Select 50% #1 🐊.mp4' }, PATIENT);
  expect(statSync(video).size).toBe(VIDEO_BYTES);
  expect(screen.queryAllByText(/went wrong/).length).toBe(0);
  expect(network).not.toHaveBeenCalled();
}, 300_000);

test.each([
  ['Videos', 'Dashboard'],
  ['Duplicates', 'Dashboard'],
  ['Similar photos', 'Dashboard'],
  ['Treemap', 'Dashboard'],
  ['Recycle bin', 'Dashboard'],
  ['Timeline', 'Dashboard'],
  ['Watch list', 'Dashboard'],
  ['Recommendations', 'Recommendations'],
  ['Apps', 'Apps'],
  ['Auto-clean', 'Settings'],
  ['App lock', 'Settings'],
  ['Permissions audit', 'Settings'],
])('after that scan, %s draws with native views', async (title, tab) => {
  launch();
  await press(tab, 'tab');
  if (title !== tab) await press(new RegExp(`^${title}(,|$)`));
  await screen.findByRole('heading', { name: title }, PATIENT);
  await waitFor(() => expect(screen.queryAllByText('Loading…').length).toBe(0), PATIENT);

  // A browser shows text that lies outside a Text. A phone drops it.
  const views = screen.root.findAll(({ type }) => type === 'View');
  expect(
    views.flatMap(({ children }) => children.filter((child) => typeof child === 'string')),
  ).toEqual([]);
  expect(screen.queryAllByText('Try again').length).toBe(0);
});
