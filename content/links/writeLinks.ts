import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { readAuthority } from '../editorial/authority';
import { insertDocument } from '../pack/insertDocument';
import type { Progress } from '../sources/readSourceFiles';
import { readCitations } from './citations';
import { composeKnowledgePoint } from './editorial/composeKnowledge';
import { authorityLinks } from './editorial/authorityLinks';
import { checkAgainstCase, readSuccessors } from './editorial/successors';
import { readTextTables } from './library';
import { readKnowledgePoints } from './editorial/readKnowledge';
import { insertCitations, insertLinks, insertSuccessors } from './tables';
import { textLinks } from './textLinks';
import { unlinkedReport } from './unlinkedReport';
import { writeLists } from './writeLists';

const REPORT_FILE = 'unlinked.txt';

/**
 * Adds citations, links, successors and knowledge points to a pack that holds the official texts, and writes
 * the references that it left plain to a file beside the pack.
 */
export function writeLinks(db: DatabaseSync, onProgress?: Progress): void {
  const library = readTextTables(db);
  const documents = [...library.values()];
  const successors = readSuccessors(library);
  const texts = documents.map((document) => {
    const findings = readCitations(document, library);
    if (document.type === 'case') checkAgainstCase(document, findings.citations, successors);
    return { ...findings, links: textLinks(document, findings.citations) };
  });
  const points = readKnowledgePoints(library).map(composeKnowledgePoint);

  for (const { parsed } of points) insertDocument(db, parsed);
  const citations = [...texts, ...points].flatMap((text) => text.citations);
  insertCitations(db, citations);
  // Where a text and our data make the same link, the text's comes first and is kept.
  const official = texts.flatMap(({ links }) => links);
  insertLinks(db, [
    ...official,
    ...points.flatMap(({ links }) => links),
    ...authorityLinks(library, readAuthority(documents), official),
  ]);
  insertSuccessors(db, successors);
  writeLists(db);

  const unlinked = texts.flatMap((text) => text.unlinked);
  const packFile = db.location();
  if (packFile) {
    writeFileSync(
      path.join(path.dirname(packFile), REPORT_FILE),
      unlinkedReport(unlinked, library),
    );
  }
  const { total } = db.prepare('SELECT count(*) AS total FROM link').get() ?? {};
  onProgress?.(
    `Made ${total} links from ${citations.length} citations and our data; ` +
      `left ${unlinked.length} references plain (see ${REPORT_FILE})`,
  );
}
