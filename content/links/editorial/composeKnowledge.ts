import { formatProvision } from '../../../src/store/law/provisionLabel';
import type { Language } from '../../../src/store/law/types';
import type { ArticleRow, ParsedDocument } from '../../pack/types';
import type { Provision } from './provision';
import type { KnowledgePoint, Statement } from './readKnowledge';
import type { CitationRow, Link } from '../tables';

const SECTION_LABELS = {
  rule: { zh: '规则', en: 'Rule' },
  elements: { zh: '要件', en: 'Elements' },
  effect: { zh: '效果', en: 'Effect' },
  exceptions: { zh: '例外', en: 'Exceptions' },
};
const PUNCTUATION = {
  zh: { open: '（', between: '；', close: '）' },
  en: { open: ' (', between: '; ', close: ')' },
};

function citationText(lang: Language, { document, article, pinpoint }: Provision): string {
  const provision = formatProvision(lang, article, pinpoint);
  if (lang === 'zh') return document.shortTitle + provision;
  return `${document.shortTitleEn ?? document.shortTitle} ${provision}`;
}

/** One statement a line, each followed by its citations in brackets. */
function composeText(
  articleId: string,
  lang: Language,
  statements: Statement[],
): { text: string; citations: CitationRow[] } {
  const { open, between, close } = PUNCTUATION[lang];
  const citations: CitationRow[] = [];
  let text = '';
  for (const statement of statements) {
    text += (text && '\n') + statement[lang];
    statement.cites.forEach((provision, index) => {
      text += index === 0 ? open : between;
      const start = text.length;
      text += citationText(lang, provision);
      const { article, pinpoint } = provision;
      citations.push({ articleId, lang, start, end: text.length, toId: article.id, pinpoint });
    });
    text += close;
  }
  return { text, citations };
}

/** A knowledge point as the pack holds it: a document, its citations and its links. */
export function composeKnowledgePoint({ id, title, subject, sections }: KnowledgePoint): {
  parsed: ParsedDocument;
  citations: CitationRow[];
  links: Link[];
} {
  const citations: CitationRow[] = [];
  const articles = sections.map(({ name, statements }, index): ArticleRow => {
    const rowId = `${id}:s${index + 1}`;
    const zh = composeText(rowId, 'zh', statements);
    const en = composeText(rowId, 'en', statements);
    citations.push(...zh.citations, ...en.citations);
    return {
      id: rowId,
      numberLabel: SECTION_LABELS[name].zh,
      labelEn: SECTION_LABELS[name].en,
      ...(index === 0 && { heading: title.zh, headingEn: title.en }),
      textZh: zh.text,
      textEn: en.text,
    };
  });

  const links = citations
    .filter(({ lang }) => lang === 'zh')
    .map((citation): Link => ({
      fromId: citation.articleId,
      toId: citation.toId,
      kind: 'explains',
      origin: 'editorial',
      earlierLaw: false,
      span: citation,
      // The Rule comes first, and names the articles that the point is about.
      directness: articles.findIndex((row) => row.id === citation.articleId),
    }));
  const document = {
    id,
    type: 'knowledge',
    titleZh: title.zh,
    titleEn: title.en,
    shortTitle: title.zh,
    shortTitleEn: title.en,
    subject,
    version: 1,
  } as const;
  return { parsed: { document, toc: [], articles }, citations, links };
}
