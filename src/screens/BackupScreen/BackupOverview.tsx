import type { ReactNode } from 'react';
import { CountRow } from '../../components/backup/CountRow';
import { SummaryCard } from '../../components/backup/SummaryCard';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  ScrollLayout,
  StatusView,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveToTab } from '../../hooks/useLeaveToTab';
import { formatBackupDate, formatBytes } from '../../services/backup/backupText';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { useBackupOverview } from './useBackupOverview';

function LastBackupCard(props: { lastBackupAt: string | null; changedCount: number }): ReactNode {
  const { lastBackupAt, changedCount } = props;
  const formatter = useFormatter();
  if (lastBackupAt === null) {
    return (
      <SummaryCard
        icon="shield-alert-outline"
        label="Last backup"
        title="None yet"
        detail="One file keeps your collection safe if you lose this phone."
      />
    );
  }
  const changes = changedCount === 0 ? 'No finds' : formatter.formatCount(changedCount, 'find');
  return (
    <SummaryCard
      icon={changedCount === 0 ? 'shield-check-outline' : 'shield-alert-outline'}
      label="Last backup"
      title={formatBackupDate(lastBackupAt, formatter)}
      detail={`${changes} saved or edited since then.`}
    />
  );
}

export function BackupOverview({ onStart }: { onStart: () => void }): ReactNode {
  const leaveToTab = useLeaveToTab();
  const formatter = useFormatter();
  const overview = useBackupOverview();
  const { findCount, favouriteCount, damagedRecordCount, mediaBytes } = overview;

  if (findCount + favouriteCount + damagedRecordCount === 0) {
    return (
      <StatusView
        title="Nothing to back up yet"
        message="Once you have saved a find or a favourite beach, you can keep a copy of it in one file."
      >
        <Button label="Go to Scan" icon="line-scan" onPress={() => leaveToTab('ScanTab')} />
      </StatusView>
    );
  }
  return (
    <ScrollLayout
      footer={<Button label="Back up now" icon="archive-arrow-up-outline" onPress={onStart} />}
    >
      <LastBackupCard
        lastBackupAt={overview.lastBackupAt}
        changedCount={overview.changedFindCount}
      />
      <Notice
        icon="map-marker-alert-outline"
        message="A backup contains the exact locations of your finds. Give it only to people you trust."
      />
      <DamagedRecordsNotice count={damagedRecordCount} />
      <ListGroup title="In the zip file">
        <CountRow
          icon="view-grid-outline"
          title="Finds"
          detail="With a CSV for spreadsheets"
          count={findCount}
        />
        <CountRow
          icon="image-multiple-outline"
          title="Photos and videos"
          detail={mediaBytes ? `About ${formatBytes(mediaBytes, formatter)}` : undefined}
          count={overview.mediaCount}
        />
        <CountRow icon="waves" title="Favourite beaches" count={favouriteCount} />
        <ListRow
          icon="cog-outline"
          title="Settings"
          detail="Premium stays with your store account"
        />
      </ListGroup>
    </ScrollLayout>
  );
}
