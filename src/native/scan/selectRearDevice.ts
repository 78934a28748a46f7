import {
  type CameraDevice,
  getAllCameraDevices,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

function hasUltraWideLens(device: CameraDevice): boolean {
  return (
    device.position === 'back' &&
    device.zoomLensSwitchFactors.length > 0 &&
    device.physicalDevices.some(lens => lens.type === 'ultra-wide-angle')
  );
}

/**
 * An iPhone Pro's main lens cannot focus below 20 cm, but its multi-lens device switches to the
 * ultra-wide there. Android reports no switch factors, and its default device is the multi-lens one.
 */
export async function selectRearDevice(): Promise<CameraDevice | undefined> {
  // The list of all devices is empty until this promise resolves.
  const defaultDevice = await getDefaultCameraDevice('back');
  return getAllCameraDevices().find(hasUltraWideLens) ?? defaultDevice;
}

/**
 * Returns the zoom that gives the main lens's field of view, which the distance estimate assumes.
 * Undefined means that the device starts at it.
 */
export function getMainLensZoom(device: CameraDevice): number | undefined {
  return hasUltraWideLens(device) ? device.zoomLensSwitchFactors[0] : undefined;
}
