import type { ReactNode } from 'react';
import { SummaryCard } from '../../components/backup/SummaryCard';
import { Button, ScrollLayout } from '../../components/common';
import { useLeaveToTab } from '../../hooks/useLeaveToTab';
import type { RestorePreview } from '../../store/backup/restoreThunks';
import { PlanDetails } from './PlanDetails';

interface RestoreResultProps extends RestorePreview {
  hasAppliedSettings: boolean;
}

export function RestoreResult({ backup, plan, hasAppliedSettings }: RestoreResultProps): ReactNode {
  const leaveToTab = useLeaveToTab();
  return (
    <ScrollLayout
      footer={
        <Button
          label="View collection"
          icon="view-grid-outline"
          onPress={() => leaveToTab('CollectionTab')}
        />
      }
    >
      <SummaryCard
        icon="check-bold"
        label="All done"
        title="Backup restored"
        detail={
          hasAppliedSettings
            ? 'Your settings were restored too.'
            : 'Your settings were not changed.'
        }
      />
      <PlanDetails title="From the backup" backup={backup} plan={plan} />
    </ScrollLayout>
  );
}
