import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { advanceTime, finishTransitions, renderApp, setForeground } from './helpers/renderApp';
import { buildFind, storeFinds } from './helpers/storedFinds';
import { FOLLY_PIER } from './helpers/tides';

const SEEDS = [1, 2, 3, 4, 5, 6];
const STEP_COUNT = 120;
const TYPED_TEXTS = ['', '32', '12,5', 'Venice', '=1+1', '🦈', 'x'.repeat(600)];
/** Controls that leave a screen, in the order that `returnToTabs` tries them. */
const EXIT_LABELS = [/^Discard/, /^(Cancel|Not now|Got it)$/, /^Close/, /^Back$/];
const MAX_EXIT_STEP_COUNT = 10;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 14, arbitrary: fc.constant('tap' as const) },
    { weight: 3, arbitrary: fc.constant('doubleTap' as const) },
    { weight: 3, arbitrary: fc.constantFrom('type' as const, 'switchApps' as const) },
  ),
  targetIndex: fc.integer({ min: 0, max: 9999 }),
  text: fc.constantFrom(...TYPED_TEXTS),
  delayMs: fc.constantFrom(0, 100, 1000),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function queryControls() {
  return screen.queryAllByRole(/^(button|tab|switch|radio|link)$/, { disabled: false });
}

async function runStep(services: FakeServices, { action, targetIndex, text, delayMs }: Step) {
  const targets = action === 'type' ? screen.queryAllByDisplayValue(/.*/) : queryControls();
  const target = targets[targetIndex % targets.length];
  if (action === 'switchApps') {
    await setForeground(services, false);
    await setForeground(services, true);
  } else if (target && action === 'type') {
    fireEvent.changeText(target, text);
  } else if (target) {
    fireEvent.press(target);
    if (action === 'doubleTap') {
      fireEvent.press(target);
    }
  }
  await advanceTime(delayMs);
}

async function returnToTabs() {
  for (let stepIndex = 0; stepIndex < MAX_EXIT_STEP_COUNT; stepIndex++) {
    await finishTransitions();
    const [exit] = EXIT_LABELS.flatMap(name => screen.queryAllByRole('button', { name }));
    if (exit === undefined) {
      return;
    }
    fireEvent.press(exit);
  }
}

test.each(SEEDS)('random taps with seed %d reach no crash and no dead end', async seed => {
  const services = createFakeServices();
  storeFinds(services, [buildFind(), buildFind({ lat: null, lng: null })]);
  await renderApp({ services, stored: { favourites: { items: [FOLLY_PIER] } } });

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await runStep(services, step);
    expect(screen.queryByText('Something went wrong')).toBeNull();
  }
  await returnToTabs();

  expect(screen.getAllByRole('tab', { name: /^(Scan|Collection|Tides|Settings)$/ })).toHaveLength(
    4,
  );
});
