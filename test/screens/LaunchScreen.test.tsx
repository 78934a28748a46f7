import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  advanceTime,
  finishTransitions,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
} from '../helpers/renderApp';
import { buildFind, storeFinds } from '../helpers/storedFinds';

describe('the welcome', () => {
  test('opens on a fresh install', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByText('Keep your spots secret')).toBeOnTheScreen();
  });

  test('does not return after a restart', async () => {
    const services = createFakeServices();
    await launchApp(services);
    await pressButton('Start hunting');

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
  });
});

test('Scan opens before any find has been read', async () => {
  const services = createFakeServices();
  storeFinds(services, [buildFind()]);
  const getMany = jest.spyOn(services.storage, 'getMany');

  await renderApp({ services });
  await finishTransitions();

  expect(screen.getByRole('button', { name: 'Capture Photo' })).toBeEnabled();
  expect(getMany).not.toHaveBeenCalled();
});

describe('a slow read', () => {
  test('writes nothing until it has finished', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => {}));
    const setItem = jest.spyOn(services.storage, 'setItem');

    await renderApp({ services });
    await advanceTime(10_000);

    expect(screen.getByLabelText('Opening Toothline')).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('a failed read', () => {
  async function renderWithFailedRead() {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const setItem = jest.spyOn(services.storage, 'setItem');
    await renderApp({ services });
    await finishTransitions();
    return setItem;
  }

  test('writes nothing', async () => {
    expect(await renderWithFailedRead()).not.toHaveBeenCalled();
  });

  test('opens the app on Retry', async () => {
    await renderWithFailedRead();

    await pressButton('Retry');

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
  });
});

describe('a corrupt value', () => {
  const CORRUPT_VALUE = '{"items":"[{\\"id\\":';

  async function renderWithCorruptFavourites() {
    const services = createFakeServices();
    services.storage.values.set('persist:favourites', CORRUPT_VALUE);
    await renderApp({ services });
    await finishTransitions();
    return services.storage.values;
  }

  test('shows Retry and stays unchanged', async () => {
    const values = await renderWithCorruptFavourites();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(values.get('persist:favourites')).toBe(CORRUPT_VALUE);
  });

  test('is kept under another key when the user continues without it', async () => {
    const values = await renderWithCorruptFavourites();

    await pressButton('Continue without them');
    await finishTransitions();

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
    expect([...values]).toContainEqual([
      expect.stringMatching(/^unreadable:favourites:/),
      CORRUPT_VALUE,
    ]);
  });
});

test('a failed write shows a message', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ services });

  expect(await screen.findByText(/Couldn't save your changes/)).toBeOnTheScreen();
});
