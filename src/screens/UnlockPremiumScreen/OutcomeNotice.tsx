import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../components/common';
import type { StoreMessage } from '../../services/billing/storeMessages';

/** Goes just above the control that was pressed, so that it appears within view. */
export function OutcomeNotice({ message }: { message?: StoreMessage | null }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message.text);
    }
  }, [message]);

  return message && <Notice message={message.text} tone={message.isError ? 'error' : 'info'} />;
}
