import { screen } from '@testing-library/react-native';
import type { CapturedMedia } from '../../src/models/CapturedMedia';
import type { Find } from '../../src/models/Find';
import { readAllRecords } from '../../src/services/finds/findRecords';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { finishTransitions, openTab, pressButton, renderApp } from './renderApp';
import { storeFinds } from './storedFinds';
import type { StoredSlices } from './storedSlices';

interface LaunchOptions {
  services?: FakeServices;
  stored?: StoredSlices;
}

/** Launches the app with `finds` in storage and opens the Collection tab. */
export async function openCollection(
  finds: Find[],
  { services = createFakeServices(), stored }: LaunchOptions = {},
) {
  storeFinds(services, finds);
  await renderApp({ services, stored });
  await openTab('Collection');
  await finishTransitions();
  return services;
}

export async function openFindDetail(find: Find, options?: LaunchOptions) {
  const services = await openCollection([find], options);
  await pressButton(getRowLabels()[0]);
  await finishTransitions();
  return services;
}

export async function openFindEditor(find: Find, options?: LaunchOptions) {
  const services = await openFindDetail(find, options);
  await pressButton('Edit');
  await finishTransitions();
  return services;
}

/** Opens Save Find from the Scan screen's shutter. */
export async function capturePhoto() {
  await pressButton('Capture Photo');
  await finishTransitions();
}

export async function submitFindForm() {
  await pressButton(/^Save (find|changes)$/);
  await finishTransitions();
}

export async function addFromLibrary(services: FakeServices, captures: CapturedMedia[]) {
  services.mediaPicker.pickFromLibrary.mockResolvedValueOnce(captures);
  await pressButton(`Add ${captures[0].type}`);
  await pressButton('Choose from library');
}

type Element = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles its cells, so their `index`, not their order in the tree, is the row order. */
function getCellIndex(element: Element | null): number {
  return element === null ? 0 : (element.props.index ?? getCellIndex(element.parent));
}

/** "32 mm, Folly Beach, SC, Jan 3, 9:30 AM" for each row, from the top. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByTestId('find-row')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(row => row.props.accessibilityLabel);
}

export function getImageUris(): string[] {
  return screen
    .queryAllByTestId('media-image', { includeHiddenElements: true })
    .map(image => image.props.source.uri);
}

export async function readStoredFinds({ storage }: FakeServices) {
  return (await readAllRecords(storage)).finds;
}

export function getSharedContent({ shareSheet }: FakeServices) {
  return shareSheet.shareContent.mock.lastCall![0];
}
