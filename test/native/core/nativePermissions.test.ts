import { Platform } from 'react-native';
import { checkMultiple, requestMultiple, requestNotifications } from 'react-native-permissions';
import { createNativePermissions } from '../../../src/native/core/nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function setSystemStatuses(statuses: Record<string, string>) {
  jest.mocked(checkMultiple).mockResolvedValue(statuses as never);
  jest.mocked(requestMultiple).mockResolvedValue(statuses as never);
}

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('precise and approximate location are requested together', async () => {
    setSystemStatuses({ [FINE]: 'granted', [COARSE]: 'granted' });

    await createNativePermissions().requestPermission('location');

    expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
  });

  test('choosing approximate location in the prompt grants location', async () => {
    setSystemStatuses({ [FINE]: 'blocked', [COARSE]: 'granted' });

    expect(await createNativePermissions().requestPermission('location')).toBe('granted');
  });

  test('approximate location is still granted at the next launch', async () => {
    setSystemStatuses({ [FINE]: 'denied', [COARSE]: 'granted' });

    expect(await createNativePermissions().checkPermission('location')).toBe('granted');
  });

  test('a permission that was never requested is undetermined', async () => {
    setSystemStatuses({ [FINE]: 'denied', [COARSE]: 'denied' });

    expect(await createNativePermissions().checkPermission('location')).toBe('undetermined');
  });

  test('a refusal reads as denied in later checks', async () => {
    const permissions = createNativePermissions();
    setSystemStatuses({ [FINE]: 'denied', [COARSE]: 'denied' });

    await permissions.requestPermission('location');

    expect(await permissions.checkPermission('location')).toBe('denied');
  });

  test('allowing a refused permission in Settings grants it', async () => {
    const permissions = createNativePermissions();
    setSystemStatuses({ [FINE]: 'blocked', [COARSE]: 'blocked' });
    await permissions.requestPermission('location');

    setSystemStatuses({ [FINE]: 'granted', [COARSE]: 'granted' });

    expect(await permissions.checkPermission('location')).toBe('granted');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a blocked permission is denied', async () => {
    setSystemStatuses({ 'ios.permission.LOCATION_WHEN_IN_USE': 'blocked' });

    expect(await createNativePermissions().checkPermission('location')).toBe('denied');
  });

  test('notifications ask for alerts and sound only', async () => {
    await createNativePermissions().requestPermission('notifications');

    expect(requestNotifications).toHaveBeenLastCalledWith(['alert', 'sound']);
  });
});
