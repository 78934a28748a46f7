import type { ReactNode } from 'react';

export function ReminderBell(_props: { favouriteId: string }): ReactNode {
  return null;
}
