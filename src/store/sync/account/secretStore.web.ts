// A browser has no keychain for a page. This is as private as the notes beside it.
const KEY = 'sync-secrets';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(secret: string): Promise<void> {
  localStorage.setItem(KEY, secret);
}
