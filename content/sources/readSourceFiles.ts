import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from '../ContentError';
import { sha256Of } from '../sha256Of';
import { writeAtomically } from '../writeAtomically';
import type { SourceFile } from './catalogue';
import type { Mirror, Origin, Remote } from './origin';

export type Progress = (message: string) => void;

const USE_A_MIRROR = 'set CONTENT_MIRROR to a folder that holds it as <owner>/<repo>/<path>';

function verified(bytes: Buffer, file: SourceFile, location: string, remedy: string): Buffer {
  const sha256 = sha256Of(bytes);
  if (sha256 === file.sha256) return bytes;
  throw new ContentError(
    `${location} is not the file that content/sources.json pins.\n` +
      `  expected SHA-256 ${file.sha256}\n  found            ${sha256}\n${remedy}`,
  );
}

function readFromMirror(file: SourceFile, { mirror }: Mirror): Buffer {
  const location = path.join(mirror, file.repo, file.path);
  const remedy = `Restore it from commit ${file.commit} of ${file.repo}, or ${USE_A_MIRROR}.`;
  if (!existsSync(location)) throw new ContentError(`${location} is missing.\n${remedy}`);
  return verified(readFileSync(location), file, location, remedy);
}

async function download(file: SourceFile, { baseUrl, timeoutMs }: Remote): Promise<Buffer> {
  const url = `${baseUrl}/${file.repo}/${file.commit}/${file.path}`;
  const remedy = `Check the connection and build again, or ${USE_A_MIRROR}.`;
  const signal = AbortSignal.timeout(timeoutMs);
  let bytes: Buffer;
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    bytes = Buffer.from(await response.arrayBuffer());
  } catch (error) {
    // fetch keeps the useful part, such as ECONNREFUSED, in the cause.
    const { message, cause } = error as Error & { cause?: Error };
    const reason = signal.aborted
      ? `timed out after ${timeoutMs / 1000} s`
      : cause?.message || message;
    throw new ContentError(`Could not download ${url} (${reason}).\n${remedy}`);
  }
  return verified(bytes, file, url, remedy);
}

async function readThroughCache(
  file: SourceFile,
  remote: Remote,
  onDownload: () => void,
): Promise<Buffer> {
  const location = path.join(remote.cache, file.repo, file.commit, file.path);
  if (existsSync(location)) {
    return verified(readFileSync(location), file, location, 'Delete it and build again.');
  }
  onDownload();
  const bytes = await download(file, remote);
  writeAtomically(location, (temporaryFile) => writeFileSync(temporaryFile, bytes));
  return bytes;
}

/** Reads and verifies every file, and returns a look-up of their texts. */
export async function readSourceFiles(
  files: SourceFile[],
  origin: Origin,
  onProgress?: Progress,
): Promise<(file: SourceFile) => string> {
  const texts = new Map<string, string>();
  for (const [index, file] of files.entries()) {
    const bytes =
      'mirror' in origin
        ? readFromMirror(file, origin)
        : await readThroughCache(file, origin, () =>
            onProgress?.(`Downloading ${index + 1}/${files.length}: ${file.repo}/${file.path}`),
          );
    texts.set(file.sha256, bytes.toString('utf8'));
  }
  return (file) => {
    const text = texts.get(file.sha256);
    if (text === undefined) throw new Error(`${file.path} was not among the files read`);
    return text;
  };
}
