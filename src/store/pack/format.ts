/**
 * The layout of the pack's tables and search index, which the builder writes and the app must match
 * exactly. Raise it with any change that a released app could not read.
 */
export const PACK_FORMAT = 3;

export interface PackFacts {
  format: number;
  version: number;
  lawAsOf: string;
}

export const META_QUERY = 'SELECT key, value FROM meta';

export function factsOf(meta: Record<string, unknown>[]): PackFacts {
  const valueOf = (name: string): unknown => meta.find(({ key }) => key === name)?.value;
  return {
    // The first format had no number.
    format: Number(valueOf('format') ?? 1),
    version: Number(valueOf('content_version')),
    lawAsOf: String(valueOf('law_as_of')),
  };
}
