import { Platform } from 'react-native';

import { native } from '../../test/fakes/native';
import { permissions } from './permissions';

describe.each(['camera', 'microphone'] as const)('%s', (name) => {
  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('reports %s as %s', (nativeStatus, expectedStatus) => {
    native.permissions[name] = nativeStatus;
    expect(permissions.getStatus(name)).toBe(expectedStatus);
  });

  test('requests this permission alone', async () => {
    const undetermined = { camera: 'not-determined', microphone: 'not-determined' } as const;
    native.permissions = { ...undetermined };
    await permissions.request(name);
    expect(native.permissions).toEqual({ ...undetermined, [name]: 'authorized' });
  });

  test('is denied after a first refusal on iOS, and undetermined on Android', async () => {
    native.grantsPrompts = false;
    await permissions.request(name);
    const expectedStatus = Platform.select({ ios: 'denied', android: 'undetermined' });
    expect(permissions.getStatus(name)).toBe(expectedStatus);
  });
});
