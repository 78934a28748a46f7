import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { TEST_LOCALE } from '../fakes/createFakeCoreServices';
import { createStoreServices } from '../helpers/premium';
import { openTab, pressButton, pressControl, renderApp, restartApp } from '../helpers/renderApp';
import { buildFind, storeFinds } from '../helpers/storedFinds';

async function renderSettings(services = createFakeServices()) {
  await renderApp({ services });
  await openTab('Settings');
  return services;
}

async function reopenSettings(services: FakeServices) {
  await restartApp(services);
  await openTab('Settings');
}

test.each(['Sound', 'Vibration'])('%s stays off after a restart', async name => {
  const services = await renderSettings();

  await pressControl('switch', name);
  await reopenSettings(services);

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('the highest sensitivity survives a restart, despite float rounding', async () => {
  const services = await renderSettings();

  fireEvent(screen.getByLabelText('Sensitivity'), 'valueChange', 80.000001);
  await reopenSettings(services);

  expect(screen.getByText('Alert at 80%')).toBeOnTheScreen();
});

describe('units', () => {
  test("start from the phone's region", async () => {
    const services = createFakeServices();
    services.getLocale.mockReturnValue({ ...TEST_LOCALE, usesMetricSystem: false });

    await renderSettings(services);

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  test('apply to other screens', async () => {
    await renderSettings();

    await pressControl('radio', 'Imperial');
    await pressButton('Unlock Premium');

    expect(screen.getByText('Wide range, up to 4 ft')).toBeOnTheScreen();
  });
});

describe('the subscription group', () => {
  test('gives a subscriber the end of the paid period', async () => {
    const services = createStoreServices();
    services.billing.setSubscriptionState('active');

    await renderSettings(services);

    expect(screen.getByText(/Paid until January 10, 2028/)).toBeOnTheScreen();
  });

  test.each([
    ['working', /Nothing to restore/],
    ['offline', /Couldn't reach the store/],
  ] as const)('reports a restore from a store that is %s', async (behaviour, text) => {
    const { billing } = await renderSettings();
    billing.behaviour = behaviour;

    await pressButton('Restore Purchases');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("opens the store's subscription page", async () => {
    const { billing } = await renderSettings();
    const openSubscriptionSettings = jest.spyOn(billing, 'openSubscriptionSettings');

    await pressButton('Manage subscription');

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Delete all finds', () => {
  async function openConfirmation() {
    const services = createFakeServices();
    storeFinds(services, [buildFind(), buildFind()]);
    await renderSettings(services);
    await pressButton('Delete all finds');
    return services;
  }

  test('is disabled for an empty collection', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: 'Delete all finds' })).toBeDisabled();
  });

  test('deletes the finds after a confirmation that gives their count', async () => {
    const { files } = await openConfirmation();

    await pressButton('Delete 2 finds');

    expect(await screen.findByText('Deleted 2 finds.')).toBeOnTheScreen();
    expect(files.documents.size).toBe(0);
  });

  test('deletes nothing on Cancel', async () => {
    const { files } = await openConfirmation();
    const fileCount = files.documents.size;

    await pressButton('Cancel');

    expect(files.documents.size).toBe(fileCount);
  });

  test('reports a failure', async () => {
    const { storage } = await openConfirmation();
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('I/O error'));

    await pressButton('Delete 2 finds');

    expect(await screen.findByText(/Couldn't delete all your finds/)).toBeOnTheScreen();
  });
});
