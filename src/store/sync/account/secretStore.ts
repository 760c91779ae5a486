import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'org.civilcodereference.sync';

export async function readSecret(): Promise<string | null> {
  const stored = await getGenericPassword({ service });
  return stored ? stored.password : null;
}

/** It stays on this device, and is in no backup that another device could restore. */
export async function writeSecret(secret: string): Promise<void> {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (!(await setGenericPassword('sync', secret, { service, accessible }))) {
    throw new Error('The keychain refused.');
  }
}
