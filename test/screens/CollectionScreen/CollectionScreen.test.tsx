import { fireEvent, screen } from '@testing-library/react-native';
import { getFindKey } from '../../../src/services/finds/findRecords';
import { CACHE_URI } from '../../fakes/FakeFileStore';
import { createFakeServices } from '../../fakes/createFakeServices';
import { getRowLabels, getSharedContent, openCollection } from '../../helpers/collection';
import { advanceTime, finishTransitions, pressButton, pressControl } from '../../helpers/renderApp';
import { buildFind } from '../../helpers/storedFinds';

const VENICE = { lat: 27.0573, lng: -82.4429, placeName: 'Caspersen Beach' };
const NO_LOCATION = { lat: null, lng: null, placeName: null };

async function sortByLocation() {
  await pressButton('Sort by Date');
  await pressButton('Location');
  await finishTransitions();
  return getRowLabels().map(label => label.split(', ')[1]);
}

test('the empty state leads to Scan', async () => {
  await openCollection([]);

  await pressButton('Go to Scan');

  expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
});

test('the header shows the totals', async () => {
  await openCollection([buildFind(), buildFind({ ...VENICE, sizeMm: 58 }), buildFind(NO_LOCATION)]);

  expect(screen.getByText('3 finds · largest 58 mm · 2 beaches')).toBeVisible();
});

test('the location sort is nearest first', async () => {
  await openCollection([buildFind(NO_LOCATION), buildFind(VENICE), buildFind()]);

  expect(await sortByLocation()).toEqual(['Folly Beach', 'Caspersen Beach', 'No location']);
});

test('the location sort is A to Z when location is off', async () => {
  const services = await openCollection([buildFind(NO_LOCATION), buildFind(), buildFind(VENICE)]);
  services.permissions.statuses.location = 'denied';

  expect(await sortByLocation()).toEqual(['Caspersen Beach', 'Folly Beach', 'No location']);
});

describe('loading', () => {
  test('a read of 10 seconds loads every find and writes none', async () => {
    const services = createFakeServices();
    const readValues = services.storage.getMany.bind(services.storage);
    jest.spyOn(services.storage, 'getMany').mockImplementation(async keys => {
      await new Promise(resolve => setTimeout(resolve, 10_000));
      return readValues(keys);
    });
    const setItem = jest.spyOn(services.storage, 'setItem');
    await openCollection([buildFind(), buildFind()], { services });
    expect(screen.getByText('Opening your collection')).toBeVisible();

    await advanceTime(10_000);

    expect(getRowLabels()).toHaveLength(2);
    expect(setItem).not.toHaveBeenCalledWith(expect.stringMatching(/^find:/), expect.anything());
  });

  test('a failed read shows Retry, which loads the finds', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    await openCollection([buildFind()], { services });
    expect(screen.getByText("Couldn't open your finds")).toBeVisible();

    await pressButton('Retry');
    await finishTransitions();

    expect(getRowLabels()).toHaveLength(1);
  });

  test('an invalid record is counted and hides no other find', async () => {
    const services = createFakeServices();
    services.storage.values.set(getFindKey('damaged'), '{"version":1,');

    await openCollection([buildFind()], { services });

    expect(screen.getByText(/^1 find couldn't be opened/)).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(1);
  });

  test('only invalid records show an error instead of the empty state', async () => {
    const services = createFakeServices();
    services.storage.values.set(getFindKey('damaged'), '{"version":1,');

    await openCollection([], { services });

    expect(screen.getByText("Couldn't open your finds")).toBeVisible();
  });
});

describe('the map', () => {
  async function openMap(finds: Parameters<typeof openCollection>[0]) {
    await openCollection(finds);
    await pressControl('radio', 'Map');
  }

  test('counts the finds without a location', async () => {
    await openMap([buildFind(), buildFind(NO_LOCATION), buildFind(NO_LOCATION)]);

    expect(screen.getByText('2 finds without a location')).toBeVisible();
  });

  test('leads from a pin through the preview card to the detail', async () => {
    await openMap([buildFind(), buildFind({ ...VENICE, sizeMm: 58 })]);

    await pressButton('58 mm, Caspersen Beach');
    await pressButton(/^58 mm, Caspersen Beach, Jan 3/);
    await finishTransitions();

    expect(screen.getByText('58 mm tooth')).toBeVisible();
  });

  test('gives way to the list, with a message, when it is unavailable', async () => {
    await openMap([buildFind()]);

    fireEvent(screen.getByTestId('map'), 'unavailable');
    await finishTransitions();

    expect(screen.getByText(/^The map isn't available/)).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(1);
  });
});

describe('export', () => {
  test('shares the CSV from the cache directory', async () => {
    const services = await openCollection([buildFind()]);

    await pressButton('Export CSV');

    expect(getSharedContent(services)).toEqual({
      file: { uri: `${CACHE_URI}toothline-finds-2027-01-10.csv`, mimeType: 'text/csv' },
    });
  });

  test('names a full disk', async () => {
    const services = await openCollection([buildFind()]);
    jest
      .spyOn(services.files, 'writeCacheFile')
      .mockRejectedValue({ code: 'NSCocoaErrorDomain:640' });

    await pressButton('Export CSV');

    expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
  });
});
