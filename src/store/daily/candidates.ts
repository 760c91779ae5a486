import type { Services } from '../api';
import { IN_LIST, selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { CODE_ID } from '../law/ids';
import { dayOf } from './calendar';
import type { Candidate } from './choose';

/** 1 January 2021, when the Code took effect. */
const FIRST_DAY = 18_628;

const NOT_REPEALED = "coalesce(article.notice ->> 'repealed', 0) = 0";

/** A first sentence with these words leans on another provision, and says little by itself. */
const POINTERS = ['前条', '本法第', '本[编章节]', '适用*有关规定', '参照适用'];

/** Up to the first full stop, or the colon before a list. */
const FIRST_SENTENCE = "substr(text_zh, 1, instr(replace(text_zh, '：', '。'), '。'))";

const STANDS_ALONE = POINTERS.map((words) => `${FIRST_SENTENCE} NOT GLOB '*${words}*'`).join(
  ' AND ',
);

/** The articles of one Book or, given the Code's id, of all seven. */
export async function readBookCandidates(pack: Sql, id: string): Promise<Candidate[]> {
  const divisions = `WITH RECURSIVE within (id) AS (
      SELECT id FROM toc_node WHERE document_id = ?1 AND kind = 'book' AND ?2 IN (?1, id)
      UNION SELECT toc_node.id FROM toc_node JOIN within ON parent_id = within.id
        WHERE document_id = ?1)
    SELECT id FROM within`;
  return selectAsJson<Candidate>(
    pack,
    { id: 'id', since: String(FIRST_DAY) },
    `article WHERE document_id = ?1 AND toc_node_id IN (${divisions})
       AND ${NOT_REPEALED} AND ${STANDS_ALONE}`,
    [CODE_ID, id],
  );
}

/** The favourites that are law in force. Each joins the day after it was saved, but for the first. */
export async function readFavouriteCandidates({ pack, userData }: Services): Promise<Candidate[]> {
  const saved = await selectAsJson<{ id: string; at: number }>(
    userData,
    { id: 'article_id', at: 'min(created_at)' },
    `record WHERE kind = 'favourite' AND deleted_at IS NULL
     GROUP BY article_id ORDER BY min(created_at)`,
    // The article of the day does not wait on storage, whose failure the app reports elsewhere.
  ).catch(() => []);
  if (!saved.length) return [];
  const inForce = await selectAsJson<{ id: string }>(
    pack,
    { id: 'article.id' },
    `article JOIN document ON document.id = document_id
     WHERE article.id ${IN_LIST}
       AND document.type NOT IN ('repealed', 'knowledge') AND ${NOT_REPEALED}`,
    [JSON.stringify(saved.map(({ id }) => id))],
  );
  const ids = new Set(inForce.map(({ id }) => id));
  return saved
    .filter(({ id }) => ids.has(id))
    .map(({ id, at }, index) => ({ id, since: Math.max(FIRST_DAY, dayOf(at) + (index ? 1 : 0)) }));
}
