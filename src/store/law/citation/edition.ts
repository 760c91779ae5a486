import { YEAR } from './editionNotes';

/** What tells the edition that we hold from others. */
export interface Edition {
  type: string;
  /** Such as 2020年第二次修正. */
  edition: string | null;
  docNumber: string | null;
  amendedBy: string | null;
  publishedDate: string | null;
  effectiveDate: string | null;
}

const AMENDMENT_YEAR = /(\d{4})(?:年[\d月日]*)?修[正订]/;
const DATED = /(\d{4})年?(?:(\d+)月|修[正订])/;
const DOCUMENT_NUMBER = /法释[〔[（(【](\d{4})[〕\]）)】]第?(\d+)号/;
/** A year that merely follows, as in 公司法第16条 2018, asks for the law of that year. */
export const AS_OF_YEAR = new RegExp(`^ (?:as of |in )?(${YEAR})年?$`);
const SUPERSEDED =
  /^ ?[（(]?(?:[原旧老]|former|old|当时|本案适用的是|修[正订改]前)|试行|草案|意见稿|draft|次修[正订]/;

/**
 * Whether a note such as （2015年修正） or 法释〔2020〕25号 describes the edition that we hold;
 * undefined if it says nothing about the edition.
 */
export function namesOurEdition(note: string, held: Edition): boolean | undefined {
  // 原合同法 is only a way to say that the law is repealed.
  if (held.type === 'repealed' && /^ ?[（(]?(?:[原旧老]|former |old ?)[）)]?$/.test(note))
    return undefined;
  const asOf = AS_OF_YEAR.exec(note)?.[1];
  if (asOf) return asOf >= (held.publishedDate ?? '').slice(0, 4);
  if (held.edition && note.replace('年', '').includes(held.edition.replace('年', ''))) return true;
  if (SUPERSEDED.test(note)) return false;

  // Of two amendments in one year, only the month tells the second from the first.
  const [, dated, month = ''] = DATED.exec(note) ?? [];
  if (dated && held.edition?.includes('次')) {
    const start = `${dated}-${month.padStart(2, '0')}`;
    return [held.publishedDate, held.effectiveDate].some((date) => date?.startsWith(start));
  }

  // An amended text keeps its first number, so the year of amendment says more than the number.
  const amended = AMENDMENT_YEAR.exec(note)?.[1];
  if (amended) return held.publishedDate?.startsWith(amended) ?? false;

  const number = DOCUMENT_NUMBER.exec(note);
  if (number)
    return [held.docNumber, held.amendedBy].includes(`法释〔${number[1]}〕${number[2]}号`);

  const year = /\d{4}/.exec(note)?.[0];
  if (!year) return undefined;
  return [held.publishedDate, held.effectiveDate].some((date) => date?.startsWith(year));
}
