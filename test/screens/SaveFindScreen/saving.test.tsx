import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { CapturedMedia } from '../../../src/models/CapturedMedia';
import {
  capturePhoto,
  getRowLabels,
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

const resolveAfter = <Value,>(delayMs: number, value: Value) =>
  new Promise<Value>(resolve => setTimeout(resolve, delayMs, value));

async function openCaptureForm() {
  const services = await renderApp();
  await capturePhoto();
  return services;
}

test('one tap saves a capture and returns to Scan', async () => {
  const services = await openCaptureForm();

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([
    { sizeMm: null, note: '', placeName: 'Folly Beach, SC', media: [{ type: 'photo' }] },
  ]);
  expect(screen.getByRole('button', { name: 'Capture Photo' })).toBeVisible();
});

test('"Find saved" shows only once the write has finished', async () => {
  const services = await openCaptureForm();
  jest.spyOn(services.storage, 'setItem').mockImplementation(() => resolveAfter(5000, undefined));

  await submitFindForm();
  expect(screen.queryByText('Find saved')).toBeNull();

  await advanceTime(4500);
  expect(screen.getByText('Find saved')).toBeOnTheScreen();
});

test('a full disk keeps the form and says why', async () => {
  const services = await openCaptureForm();
  await fillField('Note', 'By the pier');
  jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('write failed: ENOSPC'));

  await submitFindForm();

  expect(screen.getByText(/this phone is out of space/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the pier');
});

test('a failed save is spoken to screen readers', async () => {
  const services = await openCaptureForm();
  jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('write failed: ENOSPC'));
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await submitFindForm();

  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/out of space/));
});

test('saving again after a failed write stores one find and only its files', async () => {
  const services = await openCaptureForm();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await submitFindForm();
  expect(screen.getByText(/^Not saved/)).toBeVisible();

  await submitFindForm();

  expect(await readStoredFinds(services)).toHaveLength(1);
  expect(services.files.documents.size).toBe(2);
});

test('two taps on Save during a pending copy store one find with all its media', async () => {
  const services = await openCaptureForm();
  services.mediaPicker.pickFromLibrary.mockImplementation(() =>
    resolveAfter<CapturedMedia[]>(3000, [buildCapture()]),
  );
  await pressButton('Add photo');
  await pressButton('Choose from library');

  const saveButton = screen.getByRole('button', { name: 'Save find' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(5000);

  const finds = await readStoredFinds(services);
  expect(finds.map(find => find.media.length)).toEqual([2]);
  expect(services.files.documents.size).toBe(4);
});

test('a size with a decimal comma is saved', async () => {
  const services = await openCaptureForm();

  await fillField('Size (optional)', '12,5');
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ sizeMm: 12.5 }]);
});

test.each([
  ['Size (optional)', '12,5,1', 'Size must be one number, such as 32 or 12.5.'],
  ['Note', 'x'.repeat(501), 'A note holds up to 500 characters. This one has 501.'],
  ['Place', 'x'.repeat(121), 'A place name holds up to 120 characters.'],
])('invalid text in %s blocks Save and names the cause', async (label, text, message) => {
  const services = await openCaptureForm();

  await fillField(label, text);
  await submitFindForm();

  expect(screen.getByText(message)).toBeVisible();
  expect(await readStoredFinds(services)).toEqual([]);
});

test('the picked date and time are saved', async () => {
  const services = await openCaptureForm();

  await pressButton(/^Date and time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', Date.parse('2026-07-04T12:00:00Z'));
  await pressButton('Done');
  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([
    { createdAt: '2026-07-04T12:00:00.000Z' },
  ]);
});

test('saving an edit in imperial units keeps the stored size', async () => {
  const stored = { settings: { units: 'imperial' as const } };
  const services = await openFindEditor(buildFind({ sizeMm: 33 }), { stored });
  expect(screen.getByLabelText('Size (optional)')).toHaveDisplayValue('1.3');

  await submitFindForm();

  expect(await readStoredFinds(services)).toMatchObject([{ sizeMm: 33 }]);
});

test('the detail and the list show an edit', async () => {
  await openFindEditor(buildFind());

  await fillField('Size (optional)', '41');
  await submitFindForm();

  expect(screen.getByText('41 mm tooth')).toBeVisible();
  await pressButton('Back');
  await finishTransitions();
  expect(getRowLabels()).toEqual([expect.stringMatching(/^41 mm/)]);
});

describe('leaving', () => {
  test('an unsaved capture stays after "Keep editing"', async () => {
    await openCaptureForm();

    await pressButton('Close');
    await pressButton('Keep editing');
    await finishTransitions();

    expect(screen.getByRole('button', { name: 'Save find' })).toBeVisible();
  });

  test('"Discard" stores nothing and deletes the capture', async () => {
    const services = await openCaptureForm();

    await pressButton('Close');
    await pressButton('Discard');
    await finishTransitions();

    expect(await readStoredFinds(services)).toEqual([]);
    expect(services.files.deletedTemporaryUris.size).toBe(1);
  });

  test('an unchanged edit closes without a question', async () => {
    await openFindEditor(buildFind());

    await pressButton('Close');
    await finishTransitions();

    expect(screen.getByRole('button', { name: 'Share' })).toBeVisible();
  });

  test('a discarded edit keeps the media that it removed', async () => {
    const services = await openFindEditor(buildFind());
    await pressButton('Remove this photo');

    await pressButton('Close');
    await pressButton('Discard');
    await finishTransitions();

    expect(services.files.documents.size).toBe(2);
  });
});
