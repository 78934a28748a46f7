import type { ReactNode } from 'react';
import { Notice } from '../../components/common';
import type { StoreMessage } from '../../services/billing/storeMessages';

/** Goes just above the control that was pressed, so that it appears within view. */
export function OutcomeNotice({ message }: { message?: StoreMessage | null }): ReactNode {
  return (
    message && (
      <Notice message={message.text} tone={message.isError ? 'error' : 'info'} isAnnounced />
    )
  );
}
