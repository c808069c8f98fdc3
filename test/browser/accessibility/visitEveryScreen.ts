import { DAY_MS, GB } from '../../../domain/units';
import { TEST_PIN } from '../support';
import { ownerOf } from '../support/owner';

/** Navigates a fresh install through every screen and sheet, and calls `onScreen` with each name. */
export async function visitEveryScreen(page, phone, onScreen) {
  const { tap, choose, type, answer, text, control } = ownerOf(page);
  const tapFirst = (name, role = 'button') => control(role, name).first().click();

  async function checkScreen(screenName, expectedText) {
    await text(expectedText).first().waitFor();
    await onScreen(screenName);
  }
  async function checkLinkedScreen(linkLabel, expectedText) {
    await tap(new RegExp(`^${linkLabel}`));
    await checkScreen(linkLabel, expectedText);
    await tap('Back');
  }
  async function enterPin(submitLabel) {
    for (const key of [...TEST_PIN, submitLabel]) await tap(key);
  }

  await checkScreen('Onboarding', 'Get started');
  await tap('Get started');
  await checkScreen('Storage access', 'Storage access');
  await tap('Skip');
  await tap('Skip');
  await checkScreen('Dashboard without access', 'Storage access needed');
  await tap('Apps', 'tab');
  await checkScreen('Apps without access', /Unknown/);
  await phone.grant({ storage: 'all', usage: true });
  await checkScreen('Apps', /ago$/);
  await tap('Dashboard', 'tab');
  await checkScreen('Dashboard before a scan', 'Run your first scan');
  await checkLinkedScreen('Recycle bin', 'The bin is empty');

  await phone.scan();
  await phone.passTime(2 * DAY_MS);
  await phone.write('Movies/new.zip', { size: GB });
  await phone.scan();
  await checkScreen('Dashboard', 'Recommended');
  await checkLinkedScreen('Photos', 'Select all');
  await checkLinkedScreen('Duplicates', 'Original');
  await checkLinkedScreen('Similar photos', /Sharpest/);
  await checkLinkedScreen('Treemap', 'DCIM');
  await checkLinkedScreen('Timeline', 'Week');

  await tap(/^Watch list/);
  await tap('Add folder');
  await tapFirst(/^Internal storage/);
  await checkScreen('Folder picker', 'Watch this folder');
  await tap('Watch this folder');
  await answer('Save');
  await checkScreen('Watch limit', 'Limit in MB');
  await type('Limit in MB', '10');
  await answer('Save');
  await checkScreen('Watch list', /^Over/);
  await tap('Back');

  await tap(/^Large files/);
  await tapFirst(/^Select /, 'checkbox');
  await checkScreen('Large files', /^Delete 1 file/);
  await tap('Filters');
  await checkScreen('Filters', 'WhatsApp');
  await answer('Done');
  await tap('I need space');
  await checkScreen('Space goal', 'Select files');
  await answer('Close');
  await tapFirst(/GB, /);
  await checkScreen('File details', 'Keep folder');
  await answer('Keep');
  await text(/kept file hidden/).waitFor();
  await choose('Folders');
  await checkScreen('Large folders', /^[\d,]+ files$/);
  await tapFirst(/GB, /);
  await tapFirst(/^Select /, 'checkbox');
  await tap(/^Delete 1 file/);
  await checkScreen('Folder', 'Undo');
  await tap('Back');
  await tap('Back');

  await tap(/^Recycle bin/);
  await checkScreen('Recycle bin with an item', 'Empty bin');
  await tap('Empty bin');
  await checkScreen('Question', 'Delete forever');
  await answer('Cancel');
  await tapFirst(/days left$/);
  await checkScreen('Bin details', 'Restore');
  await answer('Close');
  await tap('Back');

  await tap('Recommendations', 'tab');
  await checkScreen('Recommendations', /is safe to clean$/);
  await tapFirst('Review');
  await checkScreen('Review', /^Select/);
  await tap('Back');

  await tap('Settings', 'tab');
  await checkScreen('Settings', 'Retention');
  await checkLinkedScreen('Kept', '1 item');
  await checkLinkedScreen('Permissions audit', 'All files');
  await tap(/^Auto-clean/);
  await tap(/^Clean on a schedule/, 'switch');
  await checkScreen('Auto-clean', 'On');
  await tap('Back');
  await tap(/^App lock/);
  await tap(/^Lock with a PIN/, 'switch');
  await checkScreen('New PIN', /^Choose a PIN/);
  await enterPin('Continue');
  await enterPin('Save PIN');
  await checkScreen('App lock', 'Change PIN');
  await phone.relaunch();
  await checkScreen('Lock', 'Enter your PIN');
}
