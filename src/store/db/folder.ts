/** A folder of files that the app can fetch again. It is made on first use. */
export interface Folder {
  path: string;
  list(): Promise<string[]>;
  /** 0 for a file that does not exist. */
  sizeOf(name: string): Promise<number>;
  totalSize(): Promise<number>;
  /** Up to `length` bytes, from a `position` inside the file. */
  read(name: string, position: number, length: number): Promise<Uint8Array>;
  /** Creates the file if need be. */
  append(name: string, bytes: Uint8Array): Promise<void>;
  sha256(name: string): Promise<string>;
  /** Atomic. No file may have the new name yet. */
  rename(from: string, to: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}
