import type { ReactNode } from 'react';
import { Screen } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { CameraNotice } from './CameraNotice';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function ScanScreen(): ReactNode {
  const { permissions } = useServices();
  const { status, request } = useCameraPermission();
  return (
    <Screen statusBar="light" background="overlay">
      {status === 'undetermined' && <CameraNotice reason={status} onAction={request} />}
      {status === 'denied' && <CameraNotice reason={status} onAction={permissions.openSettings} />}
      {status === 'granted' && <Viewfinder />}
    </Screen>
  );
}
