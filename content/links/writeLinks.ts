import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { DatabaseSync } from 'node:sqlite';
import { insertDocument } from '../pack/insertDocument';
import type { Progress } from '../sources/readSourceFiles';
import { readCitations } from './citations';
import { composeKnowledgePoint } from './editorial/composeKnowledge';
import { readEditorialLinks } from './editorial/editorialLinks';
import { readTextTables } from './library';
import { readKnowledgePoints } from './editorial/readKnowledge';
import { insertCitations, insertLinks } from './tables';
import { textLinks } from './textLinks';
import { unlinkedReport } from './unlinkedReport';
import { writeLists } from './writeLists';

const REPORT_FILE = 'unlinked.txt';

/**
 * Adds citations, links and knowledge points to a pack that holds the official texts, and writes
 * the references that it left plain to a file beside the pack.
 */
export function writeLinks(db: DatabaseSync, onProgress?: Progress): void {
  const library = readTextTables(db);
  const texts = [...library.values()].map((document) => {
    const findings = readCitations(document, library);
    return { ...findings, links: textLinks(document, findings.citations) };
  });
  const points = readKnowledgePoints(library).map(composeKnowledgePoint);

  for (const { parsed } of points) insertDocument(db, parsed);
  const citations = [...texts, ...points].flatMap((text) => text.citations);
  insertCitations(db, citations);
  // Where a text and our data make the same link, the text's comes first and is kept.
  const linkCount = insertLinks(db, [
    ...[...texts, ...points].flatMap(({ links }) => links),
    ...readEditorialLinks(library),
  ]);

  writeLists(db);

  const unlinked = texts.flatMap((text) => text.unlinked);
  const packFile = db.location();
  if (packFile) {
    writeFileSync(
      path.join(path.dirname(packFile), REPORT_FILE),
      unlinkedReport(unlinked, library),
    );
  }
  onProgress?.(
    `Made ${linkCount} links from ${citations.length} citations and our data; ` +
      `left ${unlinked.length} references plain (see ${REPORT_FILE})`,
  );
}
