import { BillingError } from './Billing';

export interface StoreMessage {
  text: string;
  isError: boolean;
}

/** What the user reads after each outcome of a store request. Null outcomes need no message. */
export const STORE_MESSAGES = {
  purchased: null,
  cancelled: null,
  opened: null,
  restored: { text: 'Your subscription is restored.', isError: false },
  nothingToRestore: {
    text: 'Nothing to restore. This store account has no active subscription.',
    isError: false,
  },
  pending: {
    text: "Your payment is waiting for approval. Premium starts as soon as it's approved.",
    isError: false,
  },
  timeout: {
    text: 'No answer from the store yet. If it confirms a subscription, Premium starts by itself.',
    isError: false,
  },
  refused: {
    text: 'The store declined this, so nothing changed. Check your store account.',
    isError: true,
  },
  unreachable: {
    text: "Couldn't reach the store, so nothing changed. Check your connection.",
    isError: true,
  },
} satisfies Record<string, StoreMessage | null>;

export type StoreOutcome = keyof typeof STORE_MESSAGES;

export function getFailureOutcome(error: unknown): StoreOutcome {
  return error instanceof BillingError ? error.reason : 'unreachable';
}
