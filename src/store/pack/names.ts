import { PACK_FORMAT } from './format';
import type { PackFile } from './manifest';

// A file's name says all that is known of it, so the storage needs no index that could go stale.
const NAME = /^pack-f(\d+)-v(\d+)-[0-9a-f]{16}\.(sqlite|part)$/;

export interface StoredFile {
  name: string;
  /** 0 for a file that is no pack of any numbered format. */
  format: number;
  version: number;
  /** A download, which may be unfinished. A pack has its name only once it is whole. */
  isPart: boolean;
}

const stem = ({ version, sha256 }: PackFile): string =>
  `pack-f${PACK_FORMAT}-v${version}-${sha256.slice(0, 16)}`;

export const packName = (file: PackFile): string => `${stem(file)}.sqlite`;
export const partName = (file: PackFile): string => `${stem(file)}.part`;

export function describeName(name: string): StoredFile {
  const [, format = 0, version = 0, kind] = NAME.exec(name) ?? [];
  return { name, format: Number(format), version: Number(version), isPart: kind === 'part' };
}
