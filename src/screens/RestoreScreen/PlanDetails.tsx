import type { ReactNode } from 'react';
import { CountRow } from '../../components/backup/CountRow';
import { type IconName, ListGroup, Notice } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { formatMediaCount } from '../../services/backup/backupText';
import type { FindChange } from '../../services/backup/planRestore';
import type { RestorePreview } from '../../store/backup/restoreThunks';

function listCounts({ backup, plan }: RestorePreview): [IconName, title: string, count: number][] {
  const countChanges = (kind: FindChange['kind']): number =>
    plan.findChanges.filter(change => change.kind === kind).length;
  return [
    ['plus-circle-outline', 'New finds', countChanges('add')],
    ['update', 'Finds with newer edits', countChanges('update')],
    ['wrench-outline', 'Repaired finds', countChanges('repair')],
    ['check-circle-outline', 'Finds already here', backup.finds.length - plan.findChanges.length],
    ['waves', 'New favourite beaches', plan.newFavourites.length],
  ];
}

/** What a restore changes and what it cannot bring back, in words that fit before and after it. */
export function PlanDetails({ title, ...preview }: RestorePreview & { title: string }): ReactNode {
  const formatter = useFormatter();
  const { damagedRecordCount } = preview.backup;
  const { missingMediaCount, readOnlyFavouriteCount } = preview.plan;
  const rows = listCounts(preview)
    .filter(([, , count]) => count > 0)
    .map(([icon, rowTitle, count]) => (
      <CountRow key={rowTitle} icon={icon} title={rowTitle} count={count} />
    ));
  return (
    <>
      {missingMediaCount > 0 && (
        <Notice
          tone="warning"
          message={`Missing from this backup: ${formatMediaCount(missingMediaCount, formatter)}. The finds keep their other details.`}
        />
      )}
      {damagedRecordCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatter.formatCount(damagedRecordCount, 'damaged item')} in this backup can't be restored.`}
        />
      )}
      {rows.length > 0 && <ListGroup title={title}>{rows}</ListGroup>}
      {readOnlyFavouriteCount > 0 && (
        <Notice
          icon="lock-outline"
          message={`${formatter.formatCount(readOnlyFavouriteCount, 'favourite')} over your plan's limit will show tides, but can't be edited.`}
        />
      )}
    </>
  );
}
