import { screen } from '@testing-library/react-native';
import type { Position } from '../../../src/services/location/LocationSource';
import { MINUTE_MS } from '../../../src/utils/time';
import { FOLLY_BEACH_POSITION } from '../../fakes/createFakeCoreServices';
import { createFakeServices } from '../../fakes/createFakeServices';
import {
  addFromLibrary,
  capturePhoto,
  openCollection,
  openFindEditor,
  readStoredFinds,
  submitFindForm,
} from '../../helpers/collection';
import {
  advanceTime,
  fillField,
  finishTransitions,
  pressButton,
  renderApp,
} from '../../helpers/renderApp';
import { buildCapture, buildFind } from '../../helpers/storedFinds';

const NO_LOCATION = { lat: null, lng: null, placeName: null };
const FOLLY_BEACH = { lat: 32.6542, lng: -79.9391, placeName: 'Folly Beach, SC' };

async function captureWithSlowFix(delayMs: number) {
  const services = await renderApp();
  services.location.getCurrentPosition.mockImplementation(
    () => new Promise<Position>(resolve => setTimeout(resolve, delayMs, FOLLY_BEACH_POSITION)),
  );
  await capturePhoto();
  return services;
}

async function openBlankForm() {
  const services = await openCollection([]);
  await pressButton('Add from photos');
  await finishTransitions();
  return services;
}

test('Save does not wait for a position', async () => {
  const services = await captureWithSlowFix(20_000);

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('a position that arrives after Save is added to the find', async () => {
  const services = await captureWithSlowFix(20_000);
  await submitFindForm();

  await advanceTime(20_000);

  expect(await readStoredFinds(services)).toMatchObject([FOLLY_BEACH]);
});

test('a position that arrives minutes later is ignored', async () => {
  const services = await captureWithSlowFix(3 * MINUTE_MS);
  await submitFindForm();

  await advanceTime(3 * MINUTE_MS);

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('a skipped position is not added when it arrives', async () => {
  const services = await captureWithSlowFix(20_000);
  await pressButton('Skip location');
  await submitFindForm();

  await advanceTime(20_000);

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('a typed place name is not replaced by the automatic one', async () => {
  const services = await captureWithSlowFix(5000);
  await fillField('Place', ' The Washout ');
  await advanceTime(5000);

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([
    { ...FOLLY_BEACH, placeName: 'The Washout' },
  ]);
});

test('each find gets its own fix', async () => {
  const services = await renderApp();
  await capturePhoto();
  await submitFindForm();
  services.location.getCurrentPosition.mockResolvedValue({ ...FOLLY_BEACH_POSITION, lat: 32.6569 });

  await capturePhoto();
  await submitFindForm();

  expect((await readStoredFinds(services)).map(find => find.lat)).toEqual([32.6542, 32.6569]);
});

test('a position timeout still saves, without coordinates', async () => {
  const services = await renderApp();
  services.location.getCurrentPosition.mockRejectedValue(new Error('timeout'));
  await capturePhoto();
  expect(screen.getByText(/^No GPS signal/)).toBeVisible();

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('a geocoder failure keeps the coordinates', async () => {
  const services = await renderApp();
  services.geocoder.reverse.mockRejectedValue(new Error('no data'));
  await capturePhoto();

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ ...FOLLY_BEACH, placeName: null }]);
});

test('with the permission denied, a find is saved without coordinates', async () => {
  const services = createFakeServices();
  services.permissions.statuses.location = 'denied';
  await renderApp({ services });
  await capturePhoto();

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('"Not now" is not asked again at the next capture', async () => {
  const services = createFakeServices();
  services.permissions.statuses.location = 'undetermined';
  await renderApp({ services });
  await capturePhoto();
  await pressButton('Not now');
  await submitFindForm();

  await capturePhoto();

  expect(screen.getByRole('button', { name: 'Use current location' })).toBeVisible();
  expect(services.permissions.requestPermission).not.toHaveBeenCalled();
});

test('removing the location also removes its automatic name', async () => {
  const services = await renderApp();
  await capturePhoto();

  await pressButton('Remove location');
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([NO_LOCATION]);
});

test('a find from library photos gets no position unasked', async () => {
  const services = await openBlankForm();
  await addFromLibrary(services, [buildCapture()]);

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([
    { ...NO_LOCATION, media: [{ order: 0 }] },
  ]);
});

test('a find from library photos takes the current position on request', async () => {
  const services = await openBlankForm();

  await pressButton('Use current location');
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([FOLLY_BEACH]);
});

test('editing the note elsewhere changes no other field', async () => {
  const find = buildFind({ lat: 27.0573, lng: -82.4429, placeName: 'Caspersen Beach' });
  const services = await openFindEditor(find);

  await fillField('Note', 'Mako');
  await submitFindForm();

  expect(await readStoredFinds(services)).toEqual([
    { ...find, note: 'Mako', updatedAt: expect.stringMatching(/^2027-01-10/) },
  ]);
});
