import { fireEvent, screen } from '@testing-library/react-native';
import type { Find } from '../../../src/models/Find';
import type { FakeServices } from '../../fakes/createFakeServices';
import { CACHE_URI } from '../../fakes/FakeFileStore';
import {
  getImageUris,
  getSharedContent,
  openCollection,
  openFindDetail,
  readStoredFinds,
} from '../../helpers/collection';
import {
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  setForeground,
} from '../../helpers/renderApp';
import { buildFind } from '../../helpers/storedFinds';

function readSharedFile(services: FakeServices) {
  return services.files.readUri(getSharedContent(services).file!.uri);
}

test('every field is shown', async () => {
  await openFindDetail(buildFind({ note: 'By the pier' }));

  for (const text of [
    '32 mm tooth',
    '91% likely',
    'By the pier',
    'Folly Beach, SC',
    '32.65420, -79.93910',
    'Sunday, Jan 3, 2027',
    /^9:30\sAM$/,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a missing photo shows a placeholder', async () => {
  await openFindDetail(buildFind());

  fireEvent(screen.getByLabelText('Photo 1 of this find'), 'error');

  expect(screen.getByText('This photo is missing or damaged.')).toBeVisible();
});

describe('a video', () => {
  async function playVideo() {
    const find = buildFind({}, ['video']);
    const services = await openFindDetail(find);
    await pressButton('Play video');
    return { find, services };
  }

  test('plays its stored file', async () => {
    const { find, services } = await playVideo();

    expect(screen.getByTestId('video-player').props).toMatchObject({
      uri: services.files.getUri(find.media[0].localUri),
      isPaused: false,
    });
  });

  test('pauses', async () => {
    await playVideo();

    await pressButton('Pause video');

    expect(screen.getByTestId('video-player').props.isPaused).toBe(true);
  });

  test('stops in the background', async () => {
    const { services } = await playVideo();

    await setForeground(services, false);

    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  test('that fails to play says so', async () => {
    await playVideo();

    fireEvent(screen.getByTestId('video-player'), 'error');

    expect(screen.getByText('This video is missing or damaged.')).toBeVisible();
  });
});

describe('Share', () => {
  test('sends a re-encoded first photo from the cache, and no coordinates', async () => {
    const find = buildFind({}, ['video', 'photo', 'photo']);
    const services = await openFindDetail(find);

    await pressButton('Share');

    expect(getSharedContent(services)).toEqual({
      message: 'Found a 32 mm tooth at Folly Beach, SC',
      file: { uri: expect.stringContaining(CACHE_URI), mimeType: 'image/jpeg' },
    });
    expect(readSharedFile(services)).toBe(`still of bytes of ${find.media[1].localUri}`);
  });

  test('sends the thumbnail of a find that has only a video', async () => {
    const find = buildFind({}, ['video']);
    const services = await openFindDetail(find);

    await pressButton('Share');

    expect(readSharedFile(services)).toBe(`still of bytes of ${find.media[0].thumbnailUri}`);
  });

  test('sends only the text when the files are missing', async () => {
    const services = await openFindDetail(buildFind());
    services.files.documents.clear();

    await pressButton('Share');

    expect(getSharedContent(services)).toEqual({ message: expect.stringMatching(/^Found a/) });
  });

  test('includes the coordinates once for each time the switch is turned on', async () => {
    const services = await openFindDetail(buildFind());

    await pressControl('switch', 'Include location');
    await pressButton('Share');

    expect(getSharedContent(services).message).toContain('(32.65420, -79.93910)');
    expect(screen.getByRole('switch', { name: 'Include location' })).not.toBeChecked();
  });

  test('sends nothing when the photo cannot be re-encoded', async () => {
    const services = await openFindDetail(buildFind());
    services.stillEncoder.encodeStill.mockRejectedValue(new Error('decode failed'));

    await pressButton('Share');

    expect(await screen.findByText(/^Couldn't share this find/)).toBeOnTheScreen();
    expect(services.shareSheet.shareContent).not.toHaveBeenCalled();
  });

  test('shows no error and records no crash when the sheet is cancelled', async () => {
    const services = await openFindDetail(buildFind());
    services.shareSheet.shareContent.mockResolvedValue(false);

    await pressButton('Share');
    await finishTransitions();

    expect(screen.queryByText(/^Couldn't/)).toBeNull();
    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('Delete', () => {
  test('keeps the find when it is cancelled', async () => {
    const services = await openFindDetail(buildFind());

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await readStoredFinds(services)).toHaveLength(1);
  });

  test('keeps the media and says so when the record cannot be removed', async () => {
    const services = await openFindDetail(buildFind());
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('disk I/O error'));

    await pressButton('Delete');
    await pressButton('Delete find');

    expect(await screen.findByText(/^Couldn't delete this find/)).toBeOnTheScreen();
    expect(services.files.documents.size).toBe(2);
  });
});

describe('after an update moves the documents directory', () => {
  async function openMovedFind(find: Find) {
    const services = await openCollection([find]);
    services.files.documentsUri = 'file:///container-2/Documents/';
    await restartApp(services);
    await openTab('Collection');
    await pressButton(/^32 mm/);
    await finishTransitions();
    return services;
  }

  test('a find shows its photo', async () => {
    const find = buildFind();

    await openMovedFind(find);

    expect(getImageUris()).toContain(`file:///container-2/Documents/${find.media[0].localUri}`);
  });

  test('a find shares its photo', async () => {
    const find = buildFind();
    const services = await openMovedFind(find);

    await pressButton('Share');

    expect(readSharedFile(services)).toBe(`still of bytes of ${find.media[0].localUri}`);
  });

  test('a find deletes its files', async () => {
    const services = await openMovedFind(buildFind());

    await pressButton('Delete');
    await pressButton('Delete find');
    await finishTransitions();

    expect(services.files.documents.size).toBe(0);
  });
});
