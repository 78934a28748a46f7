import { fireEvent, screen } from '@testing-library/react-native';
import {
  addFromLibrary,
  openCollection,
  openFindEditor,
  readStoredFinds,
  submitFindForm,
} from '../../helpers/collection';
import { finishTransitions, pressButton } from '../../helpers/renderApp';
import { buildCapture, buildFind } from '../../helpers/storedFinds';

const TAKEN_AT = '2024-06-01T13:30:00.000Z';

const buildPhotoTakenAt = (time: string) => ({ ...buildCapture(), takenAtMs: Date.parse(time) });

async function openBlankForm() {
  const services = await openCollection([]);
  await pressButton('Add from photos');
  await finishTransitions();
  return services;
}

test('a find from the library has the date of its first photo', async () => {
  const services = await openBlankForm();

  await addFromLibrary(services, [buildPhotoTakenAt(TAKEN_AT)]);
  expect(screen.getByRole('button', { name: /^Date and time, Jun 1, 2024/ })).toBeVisible();
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ createdAt: TAKEN_AT }]);
});

test.each(['1904-01-01T00:00:00Z', '2999-01-01T00:00:00Z', 'invalid'])(
  'a photo date of %s is ignored',
  async time => {
    const services = await openBlankForm();

    await addFromLibrary(services, [buildPhotoTakenAt(time)]);

    expect(screen.getByRole('button', { name: /^Date and time, Today/ })).toBeVisible();
  },
);

test('a photo does not replace a picked date', async () => {
  const pickedAt = '2020-02-03T10:00:00.000Z';
  const services = await openBlankForm();
  await pressButton(/^Date and time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', Date.parse(pickedAt));
  await pressButton('Done');

  await addFromLibrary(services, [buildPhotoTakenAt(TAKEN_AT)]);
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ createdAt: pickedAt }]);
});

test('a photo does not replace the date of a stored find', async () => {
  const find = buildFind({}, []);
  const services = await openFindEditor(find);

  await addFromLibrary(services, [buildPhotoTakenAt(TAKEN_AT)]);
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ createdAt: find.createdAt }]);
});
