import { lineUnits } from '../../src/store/law/structure';
import { ContentError } from '../ContentError';
import type { ArticleRow, ParsedDocument, TocKind, TocNodeRow } from '../pack/types';
import { applyCorrections, correctionError, type Corrections } from './corrections';
import type { Translation } from './parseTranslation';

const FIRST_WORD: Record<TocKind, string> = {
  book: 'Book',
  part: 'Part',
  chapter: 'Chapter',
  section: 'Section',
  group: 'Supplementary',
};

/** Paragraphs must stand beside paragraphs, and each item beside the item of the same number. */
function checkAlignment({ id, textZh }: ArticleRow, textEn: string): void {
  const chinese = lineUnits(textZh).map(({ item }) => item ?? '¶');
  const english = textEn.split('\n').map((line) => /^\((\d+)\) /.exec(line)?.[1] ?? '¶');
  if (chinese.join() !== english.join()) {
    throw new ContentError(
      `The lines of ${id} are ${chinese.join(' ')} in Chinese but ${english.join(' ')} in ` +
        'English. Repair the layout in content/english-repairs.yaml.',
    );
  }
}

function translateDivisions(parsed: ParsedDocument, { divisions }: Translation): TocNodeRow[] {
  if (divisions.length !== parsed.toc.length) {
    throw new ContentError(
      `Found ${parsed.toc.length} divisions in Chinese but ${divisions.length} in English`,
    );
  }
  return parsed.toc.map((node, index) => {
    const division = divisions[index];
    // A division's id starts with its parent's.
    const first = parsed.articles.find(({ tocNodeId }) =>
      `${tocNodeId}-`.startsWith(`${node.id}-`),
    );
    if (
      !division?.label.startsWith(`${FIRST_WORD[node.kind]} `) ||
      division.firstArticle !== first?.number
    ) {
      throw new ContentError(`${node.labelZh} does not stand where "${division?.label}" does`);
    }
    return { ...node, labelEn: division.label };
  });
}

/** Sets the corrected English beside the Chinese, and fails wherever the two do not line up. */
export function withTranslation(
  parsed: ParsedDocument,
  translation: Translation,
  corrections: Corrections,
): ParsedDocument {
  const count = parsed.articles.at(-1)?.number;
  if (translation.articles.length !== count) {
    throw new ContentError(
      `Found ${count} articles in Chinese but ${translation.articles.length} in English`,
    );
  }
  const stray = Object.keys(corrections).find((number) => Number(number) > count);
  if (stray) throw correctionError(stray, `the translation ends at ${count}`);

  const articles = parsed.articles.map((article) => {
    const { number = 0, textZh } = article;
    const textEn = number ? (translation.articles[number - 1] ?? '') : translation.opening;
    const entries = corrections[number];
    const english = entries ? applyCorrections({ number, textZh, textEn }, entries) : { textEn };
    checkAlignment(article, english.textEn);
    return { ...article, ...english, labelEn: number ? `Article ${number}` : undefined };
  });
  return {
    document: { ...parsed.document, titleEn: translation.title },
    toc: translateDivisions(parsed, translation),
    articles,
  };
}
