import type { Plan } from './Billing';

const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the claim is never too high. Null when the yearly plan saves nothing. */
export function getYearlySavingPercent(plans: Plan[]): number | null {
  const monthly = plans.find(plan => plan.period === 'monthly');
  const yearly = plans.find(plan => plan.period === 'yearly');
  if (monthly === undefined || yearly === undefined) {
    return null;
  }
  const percent = Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR));
  return percent > 0 ? percent : null;
}
