import type { Database, Sqlite3Static, WasmPointer } from '@sqlite.org/sqlite-wasm';

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const NAME = 'blob';
/** Each read is a trip to another process, whose cost hardly depends on its length. */
const BLOCK_BYTES = 131_072;
/** Only to serve a block's other pages: SQLite keeps the pages that it has used. */
const MOST_BLOCKS = 32;

interface OpenBlob {
  blob: Blob;
  blocks: Map<number, Uint8Array>;
}

function blockAt({ blob, blocks }: OpenBlob, start: number): Uint8Array {
  const block =
    blocks.get(start) ??
    new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob.slice(start, start + BLOCK_BYTES)));
  blocks.delete(start);
  const [oldest] = blocks.keys();
  if (blocks.size === MOST_BLOCKS && oldest !== undefined) blocks.delete(oldest);
  blocks.set(start, block);
  return block;
}

/**
 * Lets SQLite read a Blob by pages. A Blob needs no lock, so any number of tabs can read one, and it
 * stays readable in a tab after another has removed it from the storage.
 */
export function installBlobVfs({ capi, oo1, vfs, wasm }: Sqlite3Static): (blob: Blob) => Database {
  const files = new Map<WasmPointer, OpenBlob>();
  let opening: Blob | undefined;
  const ok = (): typeof capi.SQLITE_OK => capi.SQLITE_OK;

  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  const ioMethods = {
    xRead(pointer: WasmPointer, into: WasmPointer, length: number, offset: number) {
      const file = files.get(pointer);
      if (!file) return capi.SQLITE_IOERR_READ;
      try {
        // No page crosses a block's edge, since both sizes are powers of two.
        const within = Number(offset) % BLOCK_BYTES;
        const bytes = blockAt(file, Number(offset) - within).subarray(within, within + length);
        wasm
          .heap8u()
          .fill(0, into, into + length)
          .set(bytes, into);
        return bytes.length < length ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
      } catch {
        return capi.SQLITE_IOERR_READ;
      }
    },
    xFileSize(pointer: WasmPointer, size: WasmPointer) {
      wasm.poke(size, files.get(pointer)?.blob.size ?? 0, 'i64');
      return capi.SQLITE_OK;
    },
    xClose(pointer: WasmPointer) {
      files.delete(pointer);
      return capi.SQLITE_OK;
    },
    xLock: ok,
    xUnlock: ok,
    xFileControl: () => capi.SQLITE_NOTFOUND,
    // So SQLite looks for no journal, and writes nothing.
    xDeviceCharacteristics: () => capi.SQLITE_IOCAP_IMMUTABLE,
  };

  const system = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $mxPathname: 64,
    $szOsFile: new capi.sqlite3_file().structInfo.sizeof,
  });
  const systemMethods = {
    xOpen(_: WasmPointer, __: WasmPointer, pointer: WasmPointer) {
      if (!opening) return capi.SQLITE_CANTOPEN;
      files.set(pointer, { blob: opening, blocks: new Map() });
      opening = undefined;
      new capi.sqlite3_file(pointer).$pMethods = io.pointer;
      return capi.SQLITE_OK;
    },
    xFullPathname(_: WasmPointer, name: WasmPointer, length: number, into: WasmPointer) {
      wasm.cstrncpy(into, name, length);
      return capi.SQLITE_OK;
    },
  };

  vfs.installVfs({
    io: { struct: io, methods: ioMethods },
    vfs: { struct: system, methods: systemMethods, name: NAME },
    // The library's types take every method's result for a status code.
  } as unknown as Parameters<typeof vfs.installVfs>[0]);

  return (blob) => {
    opening = blob;
    return new oo1.DB({ filename: 'pack', flags: 'r', vfs: NAME });
  };
}
