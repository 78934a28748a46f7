import type { ReactNode } from 'react';
import { selectFindsStatus } from '../../store/finds/findsSlice';
import { loadFinds } from '../../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, StatusView } from '../common';

/** Shows `children` only once the whole collection has loaded. */
export function FindsGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  switch (useAppSelector(selectFindsStatus)) {
    case 'loading':
      return <StatusView title="Opening your collection" message="One moment…" isLoading />;
    case 'failed':
      return (
        <StatusView
          icon="database-alert-outline"
          title="Couldn't open your finds"
          message="Backing up and restoring need all of your finds."
        >
          <Button label="Retry" icon="refresh" onPress={() => dispatch(loadFinds())} />
        </StatusView>
      );
    case 'ready':
      return children;
  }
}
