import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { finishTransitions, pressButton } from '../helpers/renderApp';
import { renderTides } from '../helpers/renderTides';
import { FOLLY_PIER } from '../helpers/tides';

async function openMenu() {
  const services = await renderTides();
  await pressButton(`Options for ${FOLLY_PIER.label}`);
  await finishTransitions();
  return services;
}

test('a sheet hides the screen beneath from screen readers', async () => {
  await openMenu();

  expect(screen.queryByRole('tab', { name: 'Tides' })).toBeNull();
});

test("a sheet moves the screen reader's focus to its title", async () => {
  await openMenu();

  await pressButton('Delete');
  await finishTransitions();

  const [view, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
  expect(eventType).toBe('focus');
  expect(view).toHaveProperty('props.children', 'Delete this favourite?');
});

test("Android's back button closes the sheet and stays on the screen", async () => {
  const { lifecycle } = await openMenu();

  await act(async () => lifecycle.pressBackButton());

  expect(screen.getByRole('tab', { name: 'Tides' })).toBeSelected();
});
