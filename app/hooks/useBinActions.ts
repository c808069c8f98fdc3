import type { DeleteRequest, HeldFile } from '../../domain/bin/items';
import { FAULT_TEXT } from '../../domain/fault';
import { tallyOf, type FileEntry } from '../../domain/file';
import { folderOf, nameOf } from '../../domain/paths';
import { readablePath } from '../../domain/volume';
import { countText, numberText, sizeText } from '../../domain/wording';
import type { Owner } from '../../services/bin/deleteFiles';
import type { RestoredFile } from '../../services/bin/restored';
import type { Outcome } from '../../services/bin/runner';
import { useAsk } from '../shell/Questions';
import { useMessages } from './useMessages';
import { useServices } from './useServices';
import { useVolumes } from './useVolumes';

/** Delete, undo, restore and delete forever, with the questions and reports that go with each. */
export function useBinActions() {
  const { bin, device } = useServices();
  const ask = useAsk();
  const volumes = useVolumes();
  const { say, announce, attempt } = useMessages();

  const named = (files: FileEntry[]) =>
    files.map(({ name, path, sizeBytes }) => ({
      title: name,
      detail: `${sizeText(sizeBytes)} · ${readablePath(folderOf(path), volumes)}`,
    }));

  const confirmForever = (files: { sizeBytes: number }[], preface = '') =>
    ask({
      title: `Delete ${countText(files.length, 'item')} forever?`,
      body: `${preface}This frees ${sizeText(tallyOf(files).bytes)} and cannot be undone.`,
      confirmLabel: 'Delete forever',
    });

  const owner: Owner = {
    confirmCaution: (files) =>
      ask({
        title: `${countText(files.length, 'file is', 'files are')} marked Caution`,
        body: 'Documents, app data and chat backups can be hard to replace, and an app may depend on them.',
        listed: named(files),
        confirmLabel: 'Delete anyway',
      }),
    confirmPermanent: (files) =>
      confirmForever(files, 'Storage is too full to use the bin, so nothing has moved. '),
  };

  function reportFailures({ done, failed }: Outcome<unknown>, verb: string, whereTheyAre: string) {
    if (failed.length === 0) return;
    void ask({
      title: `${countText(failed.length, 'item')} could not be ${verb}`,
      body: `${numberText(done.length)} of ${numberText(done.length + failed.length)} ${verb}. ${whereTheyAre}`,
      listed: failed.map(({ path, fault }) => ({ title: nameOf(path), detail: FAULT_TEXT[fault] })),
    });
  }

  function whereRestored(files: RestoredFile[]): string {
    if (files.length === 1) return `Now at ${readablePath(files[0]?.path ?? '', volumes)}`;
    const [folder = '', ...others] = new Set(files.map(({ path }) => folderOf(path)));
    const renamed = files.filter(({ path, originalPath }) => path !== originalPath).length;
    const place =
      others.length > 0
        ? `their ${countText(others.length + 1, 'folder')}`
        : readablePath(folder, volumes);
    return `Back in ${place}${renamed > 0 ? `, ${numberText(renamed)} under a new name` : ''}`;
  }

  function reportRestored(outcome: Outcome<RestoredFile>) {
    if (outcome.done.length > 0) {
      device.screen.vibrate('undone');
      say({
        title: `${countText(outcome.done.length, 'item')} restored`,
        detail: whereRestored(outcome.done),
      });
    }
    reportFailures(outcome, 'restored', 'Nothing else has left the bin.');
    return outcome;
  }

  return {
    deleteFiles: (requests: DeleteRequest[]) =>
      attempt(async () => {
        const outcome = await bin.deleteFiles(requests, { owner });
        const { done, erased } = outcome;
        if (done.length > 0) device.screen.vibrate('deleted');
        if (done.length > erased.length) {
          announce(
            `${countText(done.length - erased.length, 'item')} deleted. Undo is available for 8 seconds.`,
          );
        }
        if (done.length === 0 && outcome.stopped) say({ title: 'Nothing was deleted' });
        if (erased.length > 0) say({ title: `${sizeText(tallyOf(erased).bytes)} freed` });
        reportFailures(outcome, 'deleted', 'Nothing else was touched.');
        return outcome;
      }),
    undo: (offerId: number) => attempt(() => bin.undo(offerId).then(reportRestored)),
    restore: (files: HeldFile[]) => attempt(() => bin.restore(files).then(reportRestored)),
    purge: (files: HeldFile[]) =>
      attempt(async () => {
        if (files.length === 0 || !(await confirmForever(files))) return undefined;
        const outcome = await bin.purge(files);
        const { count, bytes } = tallyOf(outcome.done);
        if (count > 0)
          say({
            title: `${sizeText(bytes)} freed`,
            detail: `${countText(count, 'item')} deleted forever`,
          });
        reportFailures(outcome, 'deleted', 'Nothing else has left the bin.');
        return outcome;
      }),
  };
}
