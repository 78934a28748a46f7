import type { ReactNode } from 'react';
import { Notice } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';

export function DamagedRecordsNotice({ count }: { count: number }): ReactNode {
  const finds = useFormatter().formatCount(count, 'damaged find');
  const message = `${finds} can't be restored from a new backup. Keep your older backups: restoring one may repair the damage.`;
  return count > 0 && <Notice tone="warning" message={message} />;
}
