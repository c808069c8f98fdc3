import * as fc from 'fast-check';
import { viewer } from '../../device/expo/viewer';
import { explain } from '../../domain/problem';
import { android, launcher } from './nativeModules';

/** As Android reads an address: the path ends at `?` or `#`, and is then decoded. */
const pathIn = (uri) => decodeURIComponent(uri.match(/^file:\/\/([^?#]*)/)[1]);

test('a preview address leads back to the file, whatever its name', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (name) => {
      expect(pathIn(viewer.previewUri(`/storage/${name}`))).toBe(`/storage/${name}`);
    }),
    { seed: 1, examples: [['50% #1.mp4'], ['🐊.mp4'], ['%41?.jpg'], ['\ud83d.jpg']] },
  );
});

test('an item that Android holds keeps its MediaStore address', async () => {
  const uri = 'content://media/external_primary/video/media/7';
  await viewer.mediaDetails(uri, 'video/mp4');
  await viewer.openFile(uri, 'video/mp4');
  expect(viewer.previewUri(uri)).toBe(uri);
  expect(android.measureRecording).toHaveBeenLastCalledWith(uri);
  expect(android.openInOtherApp).toHaveBeenLastCalledWith(uri, 'video/mp4');
});

test('sideways pictures and videos are measured as they are shown', async () => {
  android.measurePicture.mockResolvedValue({ width: 4000, height: 3000, exifOrientation: 6 });
  android.measureRecording.mockResolvedValue({
    width: 1920,
    height: 1080,
    rotationDegrees: 270,
    durationMs: 9000,
  });
  expect(await viewer.mediaDetails('/a.jpg', 'image/jpeg')).toEqual({
    width: 3000,
    height: 4000,
    durationMs: null,
  });
  expect(await viewer.mediaDetails('/a.mp4', 'video/mp4')).toEqual({
    width: 1080,
    height: 1920,
    durationMs: 9000,
  });
});

test.each(['image/jpeg', 'video/mp4', 'application/pdf'])(
  'a damaged %s has no measures',
  async (type) => {
    android.measurePicture.mockResolvedValue({ width: -1, height: -1, exifOrientation: 0 });
    android.measureRecording.mockRejectedValue(new Error('setDataSource failed'));
    expect(await viewer.mediaDetails('/a', type)).toEqual({
      width: null,
      height: null,
      durationMs: null,
    });
  },
);

describe('opening a file', () => {
  beforeAll(() => android.shareableUri.mockResolvedValue('content://app.unstow.files/storage/a'));

  test('passes the file provider URI to the other app', async () => {
    await viewer.openFile('/storage/a', 'video/mp4');
    expect(android.openInOtherApp).toHaveBeenLastCalledWith(
      'content://app.unstow.files/storage/a',
      'video/mp4',
    );
  });

  test('says so when no app can', async () => {
    android.openInOtherApp.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    expect(await viewer.openFile('/storage/a', 'application/x-rare').catch(explain)).toMatch(
      'No app',
    );
  });

  test('says why an installer does not open', async () => {
    expect(
      await viewer.openFile('/storage/a', 'application/vnd.android.package-archive').catch(explain),
    ).toMatch('no permission to install');
  });
});

test('an app that has gone, or has no icon, has none', async () => {
  launcher.getApplicationIcon
    .mockRejectedValueOnce(new Error('Package not found'))
    .mockResolvedValueOnce('');
  expect([await viewer.appIconUri('gone'), await viewer.appIconUri('bare')]).toEqual([null, null]);
});
