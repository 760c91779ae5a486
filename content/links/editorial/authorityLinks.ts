import { articleId, CODE_ID, documentIdOf } from '../../../src/store/law/ids';
import { ContentError } from '../../ContentError';
import type { Authority } from '../../editorial/authority';
import type { Document, Library } from '../library';
import { decidedBefore, statesHolding } from '../resolve/caseFacts';
import type { Link } from '../tables';
import { findProvision } from './provision';

/** Our links from the other texts to the Code. `official` are those that the texts make themselves. */
export function authorityLinks(library: Library, authority: Authority, official: Link[]): Link[] {
  const toCode = (fromId: string, numbers: number[] = []) =>
    numbers.map((number, directness) => {
      const { article, document: code } = findProvision(
        library,
        articleId(CODE_ID, number),
        `content/authority, at ${fromId}`,
      );
      return {
        code,
        link: {
          fromId,
          toId: article.id,
          origin: 'editorial',
          earlierLaw: false,
          directness,
        } as const,
      };
    });

  const fromCase = (document: Document): Link[] => {
    const own = official.filter(({ fromId }) => documentIdOf(fromId) === document.id);
    const holding = document.rows.find(statesHolding);
    if (!holding) throw new ContentError(`${document.id} has no key points`);
    return toCode(holding.id, authority.cases[document.id]?.code).map(({ code, link }) => ({
      ...link,
      // Where the case names the article itself, ours only ranks that link.
      fromId: own.find(({ toId }) => toId === link.toId)?.fromId ?? holding.id,
      kind: 'applies',
      earlierLaw:
        decidedBefore(document, code) ||
        own.some(({ toId, earlierLaw }) => earlierLaw && documentIdOf(toId) === code.id),
    }));
  };

  const fromProvisions = Object.entries(authority.provisions).flatMap(
    ([id, { code, transitional }]) =>
      toCode(id, code).map(({ link }): Link => ({ ...link, kind: 'interprets', transitional })),
  );
  const fromLaws = Object.entries(authority.handovers).flatMap(([id, numbers]) => {
    if (library.get(documentIdOf(id))?.type !== 'regulation') {
      throw new ContentError(
        `authority/handovers.yaml: ${id} is not in a law or regulation in force`,
      );
    }
    return toCode(id, numbers).map(({ link }): Link => ({ ...link, kind: 'supplements' }));
  });
  const cases = [...library.values()].filter(({ type }) => type === 'case');
  return [...fromProvisions, ...fromLaws, ...cases.flatMap(fromCase)];
}
