import { decidedBefore, listsProvisions, onlyConsulted } from './resolve/caseFacts';
import type { Citation } from './citations';
import type { Document } from './library';
import type { Link } from './tables';

type Standing = Pick<Link, 'kind' | 'earlierLaw'>;

/** A case stands in one relation to an article, whichever of its sections names it. */
function caseStanding(document: Document, citation: Citation, all: Citation[]): Standing {
  const mentions = all.filter(({ toId }) => toId === citation.toId);
  const earlierLaw =
    mentions.some(({ todaysEquivalent }) => todaysEquivalent) ||
    decidedBefore(document, citation.cited);
  const list = document.rows.find(listsProvisions);
  const listed = mentions.some(({ articleId }) => articleId === list?.id);
  const applies = listed && !earlierLaw && !onlyConsulted(document, citation.cited);
  return { kind: applies ? 'applies' : 'cites', earlierLaw };
}

function standing(document: Document, citation: Citation, all: Citation[]): Standing {
  if (document.type === 'case') return caseStanding(document, citation, all);
  const interprets = document.type === 'interpretation' && citation.cited.type !== 'interpretation';
  return { kind: interprets ? 'interprets' : 'cites', earlierLaw: false };
}

/** The links that a document's citations make. The Chinese is the law, so it alone makes them. */
export function textLinks(document: Document, citations: Citation[]): Link[] {
  const chinese = citations.filter(({ lang }) => lang === 'zh');
  return chinese.flatMap((citation) => {
    const { articleId: fromId, toId, range } = citation;
    const shared = { fromId, origin: 'text', ...standing(document, citation, chinese) } as const;
    return [
      ...(range?.ids ?? []).map((id) => ({ ...shared, toId: id, span: range })),
      { ...shared, toId, span: citation },
    ].filter((link) => link.toId !== fromId);
  });
}
