import { screen } from '@testing-library/react-native';
import { listMediaPaths } from '../../../src/models/Find';
import {
  addFromLibrary,
  getImageUris,
  openFindEditor,
  readStoredFinds,
  submitFindForm,
} from '../../helpers/collection';
import {
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../helpers/renderApp';
import { buildCapture, buildFind } from '../../helpers/storedFinds';

test("a picked photo still opens after the picker's file is gone", async () => {
  const services = await openFindEditor(buildFind({}, []));
  const photo = buildCapture();
  await addFromLibrary(services, [photo]);
  await submitFindForm();
  await services.files.deleteTemporaryFile(photo.uri);

  await restartApp(services);
  await openTab('Collection');
  await pressButton(/^32 mm/);
  await finishTransitions();

  expect(getImageUris().map(uri => services.files.readUri(uri))).toContain(`bytes of ${photo.uri}`);
});

test('a recorded video is stored with a thumbnail', async () => {
  const services = await openFindEditor(buildFind({}, []));
  const video = buildCapture('video', 60.4);
  services.mediaPicker.captureMedia.mockResolvedValue([video]);

  await pressButton('Add video');
  await pressButton('Record a video');
  await submitFindForm();

  const [{ media }] = await readStoredFinds(services);
  expect(listMediaPaths(media).map(path => services.files.documents.get(path))).toEqual([
    `bytes of ${video.uri}`,
    `still of bytes of ${video.uri}`,
  ]);
});

test('a library video over 60 seconds is refused with the reason', async () => {
  const services = await openFindEditor(buildFind({}, []));

  await addFromLibrary(services, [buildCapture('video', 61)]);

  expect(await screen.findByText(/^Videos can be up to 60 seconds/)).toBeOnTheScreen();
  expect(screen.getByText('No photos yet')).toBeVisible();
});

test('a find takes no more than 10 media', async () => {
  const services = await openFindEditor(buildFind());

  await addFromLibrary(
    services,
    Array.from({ length: 12 }, () => buildCapture()),
  );

  expect(screen.getAllByRole('radio', { name: /^Photo \d+ of 10$/ })).toHaveLength(10);
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('removing a photo deletes its files and renumbers the rest', async () => {
  const find = buildFind({}, ['photo', 'video']);
  const services = await openFindEditor(find);

  await pressControl('radio', 'Photo 1 of 2');
  await pressButton('Remove this photo');
  await submitFindForm();

  const remainingMedia = [{ ...find.media[1], order: 0 }];
  expect(await readStoredFinds(services)).toMatchObject([{ media: remainingMedia }]);
  expect([...services.files.documents.keys()]).toEqual(listMediaPaths(remainingMedia));
});

test('a picker failure shows a message', async () => {
  const services = await openFindEditor(buildFind());
  services.mediaPicker.pickFromLibrary.mockRejectedValue(new Error('others'));

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(await screen.findByText(/^Couldn't add that photo or video/)).toBeOnTheScreen();
});

test('a denied camera offers Settings instead of opening the picker', async () => {
  const services = await openFindEditor(buildFind());
  services.permissions.statuses.camera = 'denied';

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(services.mediaPicker.captureMedia).not.toHaveBeenCalled();
});
