import { DocumentDirectoryPath, moveFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import type { Snapshot } from './snapshot';

/** Android's widgets run in the app's own process. Its backup rules leave this file out. */
const FILE = `${DocumentDirectoryPath}/widgets.json`;

export async function writeSnapshot(snapshot: Snapshot): Promise<void> {
  await writeFile(`${FILE}.part`, JSON.stringify(snapshot), 'utf8');
  await moveFile(`${FILE}.part`, FILE);
}

/** Null if it is missing or damaged. */
export function readSnapshot(): Promise<Snapshot | null> {
  return readFile(FILE, 'utf8')
    .then((text) => JSON.parse(text) as Snapshot)
    .catch(() => null);
}
