import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  capturePhoto,
  getRowLabels,
  getSharedContent,
  openCollection,
  openFindDetail,
  readStoredFinds,
  submitFindForm,
} from '../helpers/collection';
import {
  fillField,
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/renderApp';
import { buildFind } from '../helpers/storedFinds';

test('acceptance 1: a fresh install shows the empty state and a disabled Export button', async () => {
  await openCollection([]);

  expect(screen.getByText('No finds yet — start scanning')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('acceptance 5: a captured 32 mm find is first in the list and a pin on the map', async () => {
  await openCollection([buildFind({ sizeMm: 58 })]);
  await openTab('Scan');

  await capturePhoto();
  await fillField('Size (optional)', '32');
  await submitFindForm();
  await openTab('Collection');

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^32 mm, Folly Beach, SC, Today/),
    expect.stringMatching(/^58 mm/),
  ]);
  await pressControl('radio', 'Map');
  expect(screen.getByRole('button', { name: '32 mm, Folly Beach, SC' })).toBeOnTheScreen();
});

test('acceptance 6: sorting by size gives 40, 10, empty', async () => {
  await openCollection([
    buildFind({ sizeMm: 10, createdAt: '2027-01-03T10:00:00.000Z' }),
    buildFind({ sizeMm: null, createdAt: '2027-01-02T10:00:00.000Z' }),
    buildFind({ sizeMm: 40, createdAt: '2027-01-01T10:00:00.000Z' }),
  ]);

  await pressButton('Sort by Date');
  await pressButton('Size');
  await finishTransitions();

  const sizes = getRowLabels().map(label => label.split(',')[0]);
  expect(sizes).toEqual(['40 mm', '10 mm', 'Not measured']);
});

test('acceptance 7: the CSV of two finds has a header and two correct rows', async () => {
  const located = buildFind({ note: 'By the pier' }, ['photo', 'video']);
  const unlocated = buildFind({
    createdAt: '2026-12-28T13:14:00.000Z',
    lat: null,
    lng: null,
    placeName: null,
    sizeMm: null,
  });
  const services = await openCollection([unlocated, located]);

  await pressButton('Export CSV');

  const csv = services.files.readUri(getSharedContent(services).file!.uri);
  const [header, ...rows] = Papa.parse<string[]>(csv).data;
  expect(header.join()).toBe('id,date,latitude,longitude,place,size_mm,note,media_count');
  expect(rows.map(([id, date, ...rest]) => [id, new Date(date).toISOString(), ...rest])).toEqual([
    [
      located.id,
      located.createdAt,
      '32.6542',
      '-79.9391',
      'Folly Beach, SC',
      '32',
      'By the pier',
      '2',
    ],
    [unlocated.id, unlocated.createdAt, '', '', '', '', '', '1'],
  ]);
});

test('acceptance 12: deleting a find with a video removes its record and its files', async () => {
  const services = await openFindDetail(buildFind({}, ['video', 'photo']));
  expect(services.files.documents.size).toBe(4);

  await pressButton('Delete');
  await pressButton('Delete find');
  await finishTransitions();

  expect(await readStoredFinds(services)).toEqual([]);
  expect(services.files.documents.size).toBe(0);
  expect(screen.getByText('No finds yet — start scanning')).toBeVisible();
});
