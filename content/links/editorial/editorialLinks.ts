import { z } from 'zod';
import { ContentError } from '../../ContentError';
import { readDataFile } from '../../readDataFile';
import type { Library } from '../library';
import { findProvision } from './provision';
import type { Link } from '../tables';

const articleSchema = z.string().regex(/^[a-z0-9-]+:\d+$/, 'Write an article as cc-2020:1179');
const schema = z.record(articleSchema, z.array(articleSchema).nonempty());

/** Our own links from interpretations that name no Code article to those that they interpret. */
export function readEditorialLinks(library: Library, file = 'editorial-links.yaml'): Link[] {
  return Object.entries(readDataFile(file, schema)).flatMap(([fromId, toIds]) => {
    const from = findProvision(library, fromId, file);
    return toIds.map((toId): Link => {
      const to = findProvision(library, toId, file);
      if (from.document.type !== 'interpretation' || to.document.type !== 'code') {
        throw new ContentError(
          `${file}: ${fromId} → ${toId} must lead from an interpretation to the Code`,
        );
      }
      return {
        fromId: from.article.id,
        toId: to.article.id,
        kind: 'interprets',
        origin: 'editorial',
        earlierLaw: false,
      };
    });
  });
}
