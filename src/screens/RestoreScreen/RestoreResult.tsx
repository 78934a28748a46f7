import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SummaryCard } from '../../components/backup/SummaryCard';
import { Button, ScrollLayout } from '../../components/common';
import type { RestorePreview } from '../../store/backup/restoreThunks';
import { PlanDetails } from './PlanDetails';

interface RestoreResultProps extends RestorePreview {
  hasAppliedSettings: boolean;
}

export function RestoreResult({ backup, plan, hasAppliedSettings }: RestoreResultProps): ReactNode {
  const navigation = useNavigation();

  function openCollection(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
      navigation.navigate('CollectionTab');
    }
  }

  return (
    <ScrollLayout
      footer={<Button label="View collection" icon="view-grid-outline" onPress={openCollection} />}
    >
      <SummaryCard
        icon="check-bold"
        label="All done"
        title="Backup restored"
        detail={
          hasAppliedSettings
            ? 'Your settings were restored too.'
            : 'Your settings are as they were.'
        }
      />
      <PlanDetails title="From the backup" backup={backup} plan={plan} />
    </ScrollLayout>
  );
}
