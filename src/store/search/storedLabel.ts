// A row's label is stored as one string: each column that crosses from SQLite has its price.
import type { DocumentType } from '../law/types';
import type { RowSource } from './resultRow';

const SEPARATOR = '\x1f';

export function encodeLabel(row: RowSource): string {
  return [
    row.id,
    row.documentTitle,
    row.documentType,
    row.number,
    row.numberLabel,
    row.labelEn,
    row.heading,
    row.headingEn,
    row.aliases,
    row.titles,
  ].join(SEPARATOR);
}

export function decodeLabel(label: string): RowSource {
  const fields = label.split(SEPARATOR);
  return {
    id: fields[0] ?? '',
    documentTitle: fields[1] ?? '',
    documentType: fields[2] as DocumentType,
    number: fields[3] ? Number(fields[3]) : null,
    numberLabel: fields[4] ?? '',
    labelEn: fields[5] || null,
    heading: fields[6] || null,
    headingEn: fields[7] || null,
    aliases: fields[8] || null,
    titles: fields[9] || null,
  };
}
