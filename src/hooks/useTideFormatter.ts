import { useMemo } from 'react';
import { createTideFormatter, type TideFormatter } from '../services/tides/createTideFormatter';
import { useAppSelector } from '../store/hooks';
import { selectUnits } from '../store/settings/settingsSlice';
import { useFormatter } from './useFormatter';

export function useTideFormatter(timeZone: string): TideFormatter {
  const formatter = useFormatter();
  const units = useAppSelector(selectUnits);
  return useMemo(
    () => createTideFormatter(formatter, units, timeZone),
    [formatter, units, timeZone],
  );
}
