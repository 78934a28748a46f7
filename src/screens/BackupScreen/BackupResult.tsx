import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Notice, StatusView } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { formatMediaCount } from '../../services/backup/backupText';
import type { WrittenBackup } from '../../services/backup/writeBackup';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';

interface BackupResultProps {
  step: 'sharing' | 'unshared' | 'shared';
  backup: WrittenBackup;
  onShare: () => void;
}

export function BackupResult({ step, backup, onShare }: BackupResultProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const finds = formatter.formatCount(backup.findCount, 'find');
  const missingMedia = formatMediaCount(backup.missingMediaCount, formatter);
  const warnings = (
    <>
      {backup.missingMediaCount > 0 && (
        <Notice tone="warning" message={`Left out: ${missingMedia} missing from this phone.`} />
      )}
      <DamagedRecordsNotice count={backup.damagedRecordCount} />
    </>
  );

  if (step === 'shared') {
    return (
      <StatusView
        icon="check-bold"
        title="Backup shared"
        message={`It holds ${finds}. Check that it has arrived, and keep it somewhere other than this phone.`}
      >
        {warnings}
        <Button label="Done" onPress={() => navigation.isFocused() && navigation.goBack()} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon="folder-zip-outline"
      title="Your backup isn't saved yet"
      message={`The file with ${finds} is ready. Save it to a cloud drive, or send it to a computer.`}
    >
      {warnings}
      <Button
        label="Save or send"
        icon="export-variant"
        isLoading={step === 'sharing'}
        onPress={onShare}
      />
    </StatusView>
  );
}
