import { sharedValue } from '../../db/sharedValue';

// A browser has no keychain for a page. This is as private as the notes beside it.
export const { read: readSecret, write: writeSecret } = sharedValue<string>('sync-secrets');
