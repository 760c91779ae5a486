import type { Sql } from '../db/sql';
import type { Language } from '../law/types';

/** A point in an article's text, which holds at any font size and width. */
export interface Place {
  /** A division's or a document's id, where its title is at the top of the page. */
  articleId: string;
  lang: Language;
  offset: number;
}

export async function readPosition(sql: Sql): Promise<Place | undefined> {
  const [place] = await sql.all<Place>(
    'SELECT article_id AS articleId, lang, text_offset AS offset FROM reading_state',
  );
  return place && { ...place };
}

export async function writePosition(sql: Sql, { articleId, lang, offset }: Place): Promise<void> {
  await sql.all(
    `REPLACE INTO reading_state (id, article_id, lang, text_offset, updated_at)
     VALUES (1, ?, ?, ?, ?)`,
    [articleId, lang, offset, Date.now()],
  );
}
