import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { NAME_COLUMNS, type ArticleNames } from './articles';

/** A Book, Part, chapter, section or group. */
export interface Division {
  id: string;
  parentId: string | null;
  kind: 'book' | 'part' | 'chapter' | 'section' | 'group';
  labelZh: string;
  labelEn: string | null;
}

export type Divisions = Record<string, Division>;

export interface OutlineArticle extends ArticleNames {
  /** Its first words, where it has no heading. */
  opening: string | null;
}

/** A document's table of contents, without its text. */
export interface Outline {
  articles: OutlineArticle[];
  divisions: Divisions;
}

const OPENING_CHARACTERS = 80;

const DIVISION_COLUMNS: Record<keyof Division, string> = {
  id: 'id',
  parentId: 'parent_id',
  kind: 'kind',
  labelZh: 'label_zh',
  labelEn: 'label_en',
};

export async function readDivisions(pack: Sql, documentId: string): Promise<Divisions> {
  const from = 'toc_node WHERE document_id = ?';
  const divisions = await selectAsJson<Division>(pack, DIVISION_COLUMNS, from, [documentId]);
  return Object.fromEntries(divisions.map((division) => [division.id, division]));
}

export async function readOutline(pack: Sql, documentId: string): Promise<Outline> {
  const opening = `iif(heading IS NULL, replace(substr(text_zh, 1, ${OPENING_CHARACTERS}), char(10), ' '), NULL)`;
  const from = 'article WHERE document_id = ? ORDER BY position';
  const [articles, divisions] = await Promise.all([
    selectAsJson<OutlineArticle>(pack, { ...NAME_COLUMNS, opening }, from, [documentId]),
    readDivisions(pack, documentId),
  ]);
  return { articles, divisions };
}

/** A division and those that hold it, outermost first. */
export function divisionPath(divisions: Divisions, divisionId: string | null): Division[] {
  const division = divisionId === null ? undefined : divisions[divisionId];
  return division ? [...divisionPath(divisions, division.parentId), division] : [];
}

/** The article that an id names, or the first of the division or document that it names. */
export function articleAt(
  { articles, divisions }: Outline,
  id: string,
): OutlineArticle | undefined {
  if (!id.includes(':')) return articles[0];
  if (!divisions[id]) return articles.find((article) => article.id === id);
  return articles.find(({ divisionId }) =>
    divisionPath(divisions, divisionId).some((division) => division.id === id),
  );
}

export interface Range {
  first: number;
  last: number;
}

/** A visible row of an outline. Only a division has `isOpen`. */
export type OutlineRow = { id: string; depth: number; isOpen?: boolean } & (
  | { kind: 'division'; division: Division; range: Range | null }
  | { kind: 'article'; article: OutlineArticle }
);

/** The articles in runs that share a division, so that a closed branch costs one step for each. */
function runsOf(articles: OutlineArticle[]): OutlineArticle[][] {
  const runs: OutlineArticle[][] = [];
  let run: OutlineArticle[] = [];
  for (const article of articles) {
    if (run[0]?.divisionId !== article.divisionId) runs.push((run = []));
    run.push(article);
  }
  return runs;
}

const isNumbered = ({ number }: OutlineArticle): boolean => number !== null;

/** The rows that show when the divisions in `open` are unfolded. */
export function outlineRows(outline: Outline, open: ReadonlySet<string>, depth = 0): OutlineRow[] {
  const rows: OutlineRow[] = [];
  const branches = new Map<string, OutlineRow & { kind: 'division' }>();
  for (const run of runsOf(outline.articles)) {
    const path = divisionPath(outline.divisions, run[0]?.divisionId ?? null);
    const [first, last] = [run.find(isNumbered)?.number, run.findLast(isNumbered)?.number];
    const isVisible = path.every((division, level) => {
      const { id } = division;
      let branch = branches.get(id);
      if (!branch) {
        const isOpen = open.has(id);
        branch = { kind: 'division', id, depth: depth + level, isOpen, division, range: null };
        branches.set(id, branch);
        rows.push(branch);
      }
      if (first && last) branch.range = { first: branch.range?.first ?? first, last };
      return branch.isOpen;
    });
    if (!isVisible) continue;
    for (const article of run) {
      rows.push({ kind: 'article', id: article.id, depth: depth + path.length, article });
    }
  }
  return rows;
}
