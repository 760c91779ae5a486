import type { Span } from '../../../src/store/law/types';
import type { Document, Row } from '../library';

const OUTCOME_SECTION = /^(?:裁判|执行)结果$/;
const DECISION_DATE = /(\d{4})年(\d+)月(\d+)日(?=作出|出具|以[（(])/g;

/** The section in which a guiding case lists the provisions that it turns on. */
export function listsProvisions(row: Row): boolean {
  return row.label === '相关法条';
}

/** The section in which a guiding case states what it holds. */
export function statesHolding(row: Row): boolean {
  return row.label.endsWith('要点');
}

/** The day of a case's last decision, as an ISO date. */
function decisionDate(document: Document): string | undefined {
  const outcome = document.rows.find((row) => OUTCOME_SECTION.test(row.label))?.textZh ?? '';
  return [...outcome.matchAll(DECISION_DATE)]
    .map(([, ...parts]) => parts.map((part) => part.padStart(2, '0')).join('-'))
    .sort()
    .at(-1);
}

/** Whether a case was decided before our edition of a law came into force. */
export function decidedBefore(document: Document, law: Document): boolean {
  const decided = decisionDate(document) ?? document.publishedDate;
  return decided !== null && decided < (law.effectiveDate ?? '');
}

/** A case may apply an amended law as it stood at the facts: 签订合同时的《民法通则》. */
export function appliedAsItThenStood(document: Document, law: Document): boolean {
  const says = (row: Row): boolean => row.textZh.includes(`时的《${law.title}》`);
  return law.edition !== null && document.rows.some(says);
}

/** The Court marks today's equivalent of a repealed provision in one of two set phrases. */
export function isTodaysEquivalent(text: string, { start, end }: Span): boolean {
  return (
    /现行有效的[^。（）\n]*$/.test(text.slice(0, start)) ||
    /^[（(〔](?:注：)?本案适用/.test(text.slice(end))
  );
}

/** A court "refers to the spirit" of a law that came too late to govern the facts. */
export function onlyConsulted(document: Document, law: Document): boolean {
  return document.rows.some((row) => row.textZh.includes(`参照了${law.shortTitle}的相关精神`));
}
