import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  advanceTime,
  finishTransitions,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setForeground,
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

describe('a failed write', () => {
  const DISK_FULL_ERROR = new Error('disk is full');

  async function renderWithFailingWrites(error: Error) {
    const services = await renderApp();
    await finishTransitions();
    // redux-persist logs each failure.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(error);
    await openTab('Settings');
    await finishTransitions();
    return { services, setItem };
  }

  async function toggleSound() {
    await pressControl('switch', 'Sound');
    await finishTransitions();
  }

  test('asks for space when the disk is full', async () => {
    await renderWithFailingWrites(DISK_FULL_ERROR);

    await toggleSound();

    expect(screen.getByText(/Couldn't save your changes. Free up/)).toBeOnTheScreen();
  });

  test('does not blame the space for another error', async () => {
    await renderWithFailingWrites(new Error('I/O error'));

    await toggleSound();

    expect(screen.getByText(/Toothline will try again/)).toBeOnTheScreen();
  });

  test('of a screen count shows no message', async () => {
    const { setItem } = await renderWithFailingWrites(DISK_FULL_ERROR);

    expect(setItem).toHaveBeenCalledWith('persist:usage', expect.any(String));
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });

  test('is stored when the user returns from freeing up space', async () => {
    const { services, setItem } = await renderWithFailingWrites(DISK_FULL_ERROR);
    await toggleSound();

    await setForeground(services, false);
    setItem.mockRestore();
    await setForeground(services, true);
    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  });

  test('is not retried over a later value', async () => {
    const { services, setItem } = await renderWithFailingWrites(DISK_FULL_ERROR);
    await toggleSound();
    setItem.mockRestore();
    await toggleSound();

    await setForeground(services, false);
    await setForeground(services, true);
    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });
});
