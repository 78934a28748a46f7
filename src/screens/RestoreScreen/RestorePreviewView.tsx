import { type ReactNode, useState } from 'react';
import { SummaryCard } from '../../components/backup/SummaryCard';
import { Button, ListGroup, Notice, ScrollLayout, SwitchRow } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { formatBackupDate, formatMediaCount } from '../../services/backup/backupText';
import type { RestorePreview } from '../../store/backup/restoreThunks';
import { PlanDetails } from './PlanDetails';

interface RestorePreviewViewProps extends RestorePreview {
  onRestore: (shouldApplySettings: boolean) => void;
  onChooseFile: () => void;
}

export function RestorePreviewView({
  backup,
  plan,
  onRestore,
  onChooseFile,
}: RestorePreviewViewProps): ReactNode {
  const formatter = useFormatter();
  const [shouldApplySettings, setShouldApplySettings] = useState(false);
  const hasChanges = plan.findChanges.length + plan.newFavourites.length > 0;
  const date = formatBackupDate(backup.createdAt, formatter);
  const time = formatter.formatTime(Date.parse(backup.createdAt));
  const mediaCount = backup.finds.reduce((sum, find) => sum + find.media.length, 0);
  const favourites = formatter.formatCount(
    backup.favourites.length,
    'favourite beach',
    'favourite beaches',
  );
  return (
    <ScrollLayout
      footer={
        <Button
          label="Restore"
          icon="backup-restore"
          isDisabled={!hasChanges && !shouldApplySettings}
          onPress={() => onRestore(shouldApplySettings)}
        />
      }
    >
      <SummaryCard
        icon="folder-zip-outline"
        label={`${date}, ${time}`}
        title={formatter.formatCount(backup.finds.length, 'find')}
        detail={`${formatMediaCount(mediaCount, formatter)}\n${favourites}`}
      />
      {!hasChanges && <Notice message="This backup has no finds or favourites to add." />}
      {plan.removedMediaCount > 0 && (
        <Notice
          tone="warning"
          message={`Restoring removes ${formatMediaCount(plan.removedMediaCount, formatter)} from finds that this backup replaces. Back up this phone first to keep a copy.`}
        />
      )}
      <PlanDetails title="Compared with this phone" backup={backup} plan={plan} />
      <ListGroup>
        <SwitchRow
          icon="cog-outline"
          title="Restore settings too"
          detail="Units, sound, vibration and sensitivity"
          isOn={shouldApplySettings}
          onChange={setShouldApplySettings}
        />
      </ListGroup>
      <Button label="Choose another file" variant="text" onPress={onChooseFile} />
    </ScrollLayout>
  );
}
