import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

/** Has `write` fill a temporary file, so that no reader ever meets a half-written `file`. */
export function writeAtomically(file: string, write: (temporaryFile: string) => void): void {
  const temporaryFile = `${file}.${randomUUID()}.tmp`;
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    write(temporaryFile);
    renameSync(temporaryFile, file);
  } finally {
    rmSync(temporaryFile, { force: true });
  }
}
