import { useMemo, useState } from 'react';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { Find } from '../../models/Find';
import { shareFindsCsv } from '../../services/export/shareFindsCsv';
import { formatTotals } from '../../services/finds/findText';
import { sortFinds } from '../../services/finds/sortFinds';
import {
  selectFinds,
  selectFindsStatus,
  selectUnreadableFindCount,
} from '../../store/finds/findsSlice';
import { loadFinds } from '../../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { type FindSortState, useFindSort } from './useFindSort';

export type CollectionLayout = 'list' | 'map';

export interface CollectionViewModel {
  status: 'loading' | 'failed' | 'empty' | 'ready';
  subtitle: string;
  /** In the order of `sorting`. */
  finds: Find[];
  unreadableCount: number;
  sorting: FindSortState;
  layout: CollectionLayout;
  isMapUnavailable: boolean;
  canExport: boolean;
  changeLayout(layout: CollectionLayout): void;
  handleMapUnavailable(): void;
  exportCsv(): void;
  retryLoad(): void;
}

export function useCollectionViewModel(): CollectionViewModel {
  const services = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const units = useAppSelector(selectUnits);
  const loadStatus = useAppSelector(selectFindsStatus);
  const unsortedFinds = useAppSelector(selectFinds);
  const unreadableCount = useAppSelector(selectUnreadableFindCount);
  const exporting = useExclusiveTask(useFailureToast("Couldn't export your finds."));
  const [view, setView] = useState<CollectionLayout | 'mapUnavailable'>('list');

  const sorting = useFindSort();
  const finds = useMemo(
    () => sortFinds(unsortedFinds, sorting.sort, sorting.origin),
    [unsortedFinds, sorting.sort, sorting.origin],
  );
  const totals = useMemo(
    () => formatTotals(unsortedFinds, units, formatter),
    [unsortedFinds, units, formatter],
  );

  // A collection of only unreadable records is a failure, not a fresh install.
  const statusWithoutFinds = unreadableCount > 0 ? 'failed' : 'empty';
  const status = loadStatus === 'ready' && finds.length === 0 ? statusWithoutFinds : loadStatus;

  return {
    status,
    subtitle: status === 'ready' ? totals : 'Every tooth you save',
    finds,
    unreadableCount,
    sorting,
    layout: view === 'map' ? 'map' : 'list',
    isMapUnavailable: view === 'mapUnavailable',
    canExport: status === 'ready' && !exporting.isRunning,
    changeLayout: setView,
    handleMapUnavailable: () => setView('mapUnavailable'),
    exportCsv: () => exporting.runTask(() => shareFindsCsv(services, finds, units)),
    retryLoad: () => dispatch(loadFinds()),
  };
}
