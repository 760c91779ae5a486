import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { Language, Span } from '../law/types';
import { readArticles, type Article } from '../library/articles';

/** What became of an old rule: kept, changed in substance, replaced by another rule, or dropped. */
export type Relation = 'same' | 'changed' | 'replaced' | 'dropped';

/** An article of a repealed law beside one of the Code's. All of it is model-written but the texts. */
export interface Succession {
  old: Article;
  /** Undefined where the rule was dropped. */
  today?: Article;
  relation: Relation;
  /** One sentence on what changed. */
  note: Record<Language, string> | null;
  /** Where the two Chinese texts differ. Null if they are worded wholly apart. */
  changes: { old: Span[]; today: Span[] } | null;
}

/** The successors of an old article, or the predecessors of one of the Code's. */
export async function readSuccessions(pack: Sql, articleId: string): Promise<Succession[]> {
  const rows = await selectAsJson<
    Omit<Succession, 'old' | 'today'> & { oldId: string; newId: string | null }
  >(
    pack,
    {
      oldId: 'old_id',
      newId: 'new_id',
      relation: 'relation',
      note: "json(iif(note_zh IS NULL, NULL, json_object('zh', note_zh, 'en', note_en)))",
      changes: 'json(changes)',
    },
    // The closest first and, among those, the law that was made last.
    `successor JOIN article ON article.id = old_id JOIN document ON document.id = document_id
     WHERE old_id = ? OR new_id = ?
     ORDER BY relation = 'replaced', published_date DESC, successor.rowid`,
    [articleId, articleId],
  );
  const articles = await readArticles(
    pack,
    rows.flatMap(({ oldId, newId }) => [oldId, newId ?? oldId]),
  );
  return rows.flatMap(({ oldId, newId, ...row }) => {
    const old = articles[oldId];
    return old ? { ...row, old, today: articles[newId ?? ''] } : [];
  });
}
