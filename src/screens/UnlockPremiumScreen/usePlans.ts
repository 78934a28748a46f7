import pTimeout from 'p-timeout';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { type Plan, STORE_TIMEOUT_MS } from '../../services/billing/Billing';

type PlansState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; plans: Plan[] };

/** Loads the store's plans, dearest first, which puts the yearly plan on top. */
export function usePlans(): { plansState: PlansState; loadPlans(): void } {
  const { billing } = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });

  const loadPlans = useCallback(async () => {
    setPlansState({ status: 'loading' });
    const plans = await pTimeout(billing.getPlans(), { milliseconds: STORE_TIMEOUT_MS }).catch(
      () => [],
    );
    setPlansState(
      plans.length === 0
        ? { status: 'failed' }
        : { status: 'ready', plans: [...plans].sort((a, b) => b.price - a.price) },
    );
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return { plansState, loadPlans };
}
