export const CODE_ID = 'cc-2020';

export function articleId(documentId: string, number: number): string {
  return `${documentId}:${number}`;
}

/** The id of every article, section and division starts with its document's. */
export function documentIdOf(id: string): string {
  return id.split(':', 1)[0] ?? id;
}
