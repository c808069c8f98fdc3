import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { desktopDevice } from '../../dev/host/desktopDevice';
import { engineTransport, realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import { binnedPaths, pathsOf, restoreAll, stampAt } from './support/files';
import { describeOn, smallVolume } from './support/volumes';

describeOn('exFAT')('on a real exFAT card', () => {
  let phone, card;
  const launch = () =>
    phone.launch(desktopDevice(engineTransport(), [phone.internal, card], phone.state));
  const write = (path, content = path) => stampAt(phone.write(`${card}/${path}`, { content }).path);

  beforeEach(() => {
    card = smallVolume('exFAT');
    phone = realPhone();
  });

  test('files return with their names and times, from the card’s records alone', async () => {
    const files = ['🐊.mp4', '50% #1.MP4', `${'长'.repeat(83)}.jpeg`].map((name) =>
      write(`DCIM/${name}`),
    );
    await (await launch()).bin.deleteFiles(files, AGREEING);
    await phone.wipeAppData();
    const app = await launch();
    expect(await binnedPaths(app)).toEqual(pathsOf(files));
    await restoreAll(app);
    expect(files.map(({ path }) => stampAt(path))).toEqual(files);
  });

  test('a name that is taken in other letter case is not overwritten', async () => {
    const app = await launch();
    await app.bin.deleteFiles([write('DCIM/a.jpg', 'old')], AGREEING);
    phone.remove(`${card}/DCIM`);
    write('dcim/A.JPG', 'new');
    await restoreAll(app);
    expect(['A.JPG', 'a (restored).jpg'].map((name) => phone.read(`${card}/dcim/${name}`))).toEqual(
      ['new', 'old'],
    );
  });

  test('a reserved name is recognised by the card’s coarse times, in a bin renamed to capitals', async () => {
    const file = write('DCIM/a.jpg');
    await (await launch()).bin.deleteFiles([file], AGREEING);
    fs.writeFileSync(`${dirname(phone.heldOnDisk(card)[0])}/.restoring`, '');
    fs.writeFileSync(file.path, '');
    fs.renameSync(`${card}/.unstow`, `${card}/.UNSTOW`);

    await restoreAll(await launch());
    expect(phone.filesUnder(`${card}/DCIM`).map(stampAt)).toEqual([file]);
  });
});
