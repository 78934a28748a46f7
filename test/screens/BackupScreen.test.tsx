import { screen } from '@testing-library/react-native';
import type { TaskOptions } from '../../src/services/backup/ZipArchiver';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import {
  finishTransitions,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../helpers/renderApp';
import { buildFind, storeFinds } from '../helpers/storedFinds';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  storeFinds(services, [buildFind({}, ['photo', 'video'])]);
});

async function openBackupScreen() {
  await openTab('Settings');
  await pressButton('Back up collection');
}

async function startBackup() {
  await renderApp({ services });
  await openBackupScreen();
  await pressButton('Back up now');
}

/** Zipping stops at 40% until it is cancelled. */
function stallZipping() {
  services.zipArchiver.createZip = (_zipPath, _sources, { signal, onProgress }: TaskOptions) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
}

test('an empty collection has nothing to back up', async () => {
  await renderApp();
  await openBackupScreen();

  expect(screen.getByText('Nothing to back up yet')).toBeVisible();
});

test('the overview says that a backup contains exact locations', async () => {
  await renderApp({ services });
  await openBackupScreen();

  expect(screen.getByText(/exact locations/)).toBeVisible();
});

test('a collection that failed to load cannot be backed up until Retry succeeds', async () => {
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
  await renderApp({ services });
  await openBackupScreen();
  expect(screen.queryByText('Back up now')).toBeNull();

  await pressButton('Retry');

  expect(screen.getByLabelText('Finds: 1')).toBeVisible();
});

test('damaged records are reported', async () => {
  services.storage.values.set('find:damaged', '{');

  await startBackup();

  expect(screen.getByText(/1 damaged find can't be restored/)).toBeVisible();
});

test('Back up now shares one zip', async () => {
  await startBackup();

  const uri = expect.stringMatching(/Toothline-backup-2027-01-\d\d-\d{4}\.zip$/);
  expect(services.shareSheet.shareContent.mock.calls).toEqual([
    [{ file: { uri, mimeType: 'application/zip' } }],
  ]);
  expect(screen.getByText('Backup shared')).toBeVisible();
});

test("the last backup's date survives a restart", async () => {
  await startBackup();

  await restartApp(services);
  await openBackupScreen();

  expect(screen.getByText('Jan 10, 2027')).toBeVisible();
});

test('a dismissed share sheet sets no date', async () => {
  services.shareSheet.shareContent.mockResolvedValue(false);
  await startBackup();

  await restartApp(services);
  await openBackupScreen();

  expect(screen.getByText('None yet')).toBeVisible();
});

test('after a dismissed share sheet, the same zip can be shared', async () => {
  services.shareSheet.shareContent.mockResolvedValueOnce(false);
  const createZip = jest.spyOn(services.zipArchiver, 'createZip');
  await startBackup();

  await pressButton('Save or send');

  expect(screen.getByText('Backup shared')).toBeVisible();
  expect(createZip).toHaveBeenCalledTimes(1);
});

test('a backup that finishes in the background waits for the user', async () => {
  await renderApp({ services });
  await openBackupScreen();
  jest.spyOn(services.lifecycle, 'isForeground').mockReturnValue(false);

  await pressButton('Back up now');

  expect(services.shareSheet.shareContent).not.toHaveBeenCalled();
  expect(screen.getByText('Save or send')).toBeVisible();
});

test('progress is shown', async () => {
  stallZipping();

  await startBackup();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('Cancel returns to the overview and shares nothing', async () => {
  stallZipping();
  await startBackup();
  await finishTransitions();

  await pressButton('Cancel');

  expect(screen.getByText('Back up now')).toBeVisible();
  expect(services.shareSheet.shareContent).not.toHaveBeenCalled();
});

test('the second tap of a double tap does not cancel the backup', async () => {
  stallZipping();
  await startBackup();

  await pressButton('Cancel');

  expect(screen.getByText('Making your backup')).toBeVisible();
});

test('going back during a backup asks first, and then cancels it', async () => {
  stallZipping();
  await startBackup();

  await pressButton('Back');
  await pressButton('Stop');
  await finishTransitions();

  expect(screen.queryByText('Making your backup')).toBeNull();
  expect(services.backupWorkspace.files.size).toBe(0);
});

test('too little space says how much to free', async () => {
  jest.spyOn(services.backupWorkspace, 'getMediaBytes').mockResolvedValue(12e9);

  await startBackup();

  expect(screen.getByText(/Free up 2.1 GB/)).toBeVisible();
});

test('an unexpected failure can be retried', async () => {
  jest.spyOn(services.zipArchiver, 'createZip').mockRejectedValueOnce(new Error('ERR_ZIP'));
  await startBackup();

  await pressButton('Try again');

  expect(screen.getByText('Backup shared')).toBeVisible();
});

describe('the zip is deleted', () => {
  test('once it is shared, where the platform allows it', async () => {
    await startBackup();

    expect(services.backupWorkspace.files.size).toBe(0);
  });

  test('on leaving, if it was not shared', async () => {
    services.shareSheet.shareContent.mockResolvedValue(false);
    await startBackup();

    await pressButton('Back');
    await finishTransitions();

    expect(services.backupWorkspace.files.size).toBe(0);
  });

  test('only at the next launch, where the receiving app may still read it', async () => {
    services.backupWorkspace.canDeleteAfterSharing = false;
    await startBackup();
    await pressButton('Done');
    await finishTransitions();
    expect(services.backupWorkspace.files.size).toBeGreaterThan(0);

    await restartApp(services);

    expect(services.backupWorkspace.files.size).toBe(0);
  });
});
