import { checkDocument } from './checkDocument';
import { readAdoptionNote } from './chinese/adoptionNote';
import { bodyLines } from './chinese/bodyLines';
import { parseCase } from './chinese/parseCase';
import { parseMinutes } from './chinese/parseMinutes';
import { parseReply } from './chinese/parseReply';
import { parseStatute } from './chinese/parseStatute';
import { ContentError } from './ContentError';
import { readCorrections } from './english/corrections';
import { parseTranslation } from './english/parseTranslation';
import { readRepairs } from './english/repairs';
import { withTranslation } from './english/withTranslation';
import type { DocumentBody, DocumentRow, ParsedDocument } from './pack/types';
import type { Source, SourceFile } from './sources/catalogue';

function documentRow(source: Source, { articles }: DocumentBody): DocumentRow {
  const stated = readAdoptionNote(articles[0]?.textZh ?? '');
  return {
    id: source.id,
    type: source.type,
    titleZh: source.title,
    shortTitle: source.short_title,
    issuer: source.issuer,
    docNumber: source.doc_number ?? stated.number,
    amendedBy: source.amended_by ?? stated.amendedBy,
    edition: stated.edition,
    publishedDate: source.published_date,
    effectiveDate: source.effective_date,
    repealedDate: source.repealed_date,
    version: 1,
    officialUrl: source.official_url,
    sourceRepo: source.zh.repo,
  };
}

function parseChinese(source: Source, text: string): DocumentBody {
  if (source.type === 'case') return parseCase(source, text);
  if (source.type === 'minutes') return parseMinutes(source, text);
  const parse = source.articles > 0 ? parseStatute : parseReply;
  return parse(source.id, bodyLines(source, text));
}

/** Turns a catalogue entry and its files into checked rows of official text. */
export function parseSource(source: Source, textOf: (file: SourceFile) => string): ParsedDocument {
  try {
    const body = parseChinese(source, textOf(source.zh));
    let parsed = { document: documentRow(source, body), ...body };
    if (source.en) {
      const translation = parseTranslation(textOf(source.en), readRepairs());
      parsed = withTranslation(parsed, translation, readCorrections());
    }
    checkDocument(parsed, source.articles);
    return parsed;
  } catch (error) {
    if (error instanceof ContentError) throw new ContentError(`${source.id}: ${error.message}`);
    throw error;
  }
}
