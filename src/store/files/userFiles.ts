import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

async function unlessCancelled<Result>(choice: Promise<Result>): Promise<Result | null> {
  try {
    return await choice;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Lets the user save a file where they choose. False if they cancel. */
export async function saveFile(fileName: string, mimeType: string, text: string): Promise<boolean> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  try {
    const sourceUris = [encodeURI(`file://${path}`)];
    const saved = await unlessCancelled(
      saveDocuments({ sourceUris, fileName, mimeType, copy: true }),
    );
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved !== null;
  } finally {
    await unlink(path);
  }
}

/** Null if the user cancels. Nothing is read until `text` is called. */
export async function pickFile(): Promise<PickedFile | null> {
  const [file] = (await unlessCancelled(pick())) ?? [];
  if (!file) return null;
  const withCopy = async <Result>(read: (path: string) => Promise<Result>): Promise<Result> => {
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'import.json' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const path = decodeURI(copy.localUri.replace(/^file:\/\//, ''));
    return read(path).finally(() => unlink(path));
  };
  return {
    // Some of Android's providers do not know a file's size.
    size: file.size ?? (await withCopy(stat)).size,
    text: () => withCopy((path) => readFile(path, 'utf8')),
  };
}
