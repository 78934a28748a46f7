import type { Plan, PlanPeriod } from '../../../src/services/billing/Billing';
import { getYearlySavingPercent } from '../../../src/services/billing/getYearlySavingPercent';

function buildPlan(period: PlanPeriod, price: number): Plan {
  return { productId: period, period, price, displayPrice: `$${price}` };
}

test.each([
  [3.99, 19.99, 58],
  [1, 12, null],
  [1, 20, null],
  [NaN, 20, null],
])('monthly %p and yearly %p give a saving of %p', (monthlyPrice, yearlyPrice, expected) => {
  const plans = [buildPlan('monthly', monthlyPrice), buildPlan('yearly', yearlyPrice)];

  expect(getYearlySavingPercent(plans)).toBe(expected);
});

test('a yearly plan alone has no saving', () => {
  expect(getYearlySavingPercent([buildPlan('yearly', 20)])).toBeNull();
});
