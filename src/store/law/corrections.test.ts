import { createHash } from 'node:crypto';
import { openPack, provision } from '../../../test/pack';
import { readDocumentArticles } from '../library/articles';
import { locateRecord, newRecord } from '../notes/record';
import { findBracketed, fromPublished, publishedText, toPublished } from './corrections';
import { splitSentences } from './sentences';

/** Of the Code's English in the pack of 0.1.0: every row in order, with a blank line between. */
const RELEASED_ENGLISH = 'dba0e1a97f629a3989b2dcfd43f50f4478d98da348aa02605a3c0de91978c845';

const published = (article) => publishedText(article.textEn, article.corrections ?? []);
const released = (article) => ({ ...article, textEn: published(article), corrections: null });
const spanOf = (text, words) => ({
  start: text.indexOf(words),
  end: text.indexOf(words) + words.length,
});
const wordsAt = (text, { start, end }) => text.slice(start, end);

let source, articles, corrected;
beforeAll(async () => {
  ({ source } = await provision('cc-2020:1'));
  articles = await readDocumentArticles(await openPack(), 'cc-2020');
  corrected = articles.filter(({ corrections }) => corrections);
});

test('without its corrections, the English is that of 0.1.0', () => {
  const text = articles.map(published).join('\n\n');
  expect(createHash('sha256').update(text).digest('hex')).toBe(RELEASED_ENGLISH);
});

test('the brackets are the corrections, and nothing else', () => {
  for (const { textEn, corrections } of articles) {
    expect(corrections ?? []).toMatchObject(findBracketed('en', textEn));
  }
});

test.each([
  ['order] of it [and', ['order]', '[and']],
  ['plain words', []],
])('finds our words in the cut text “%s”', (text, words) => {
  expect(findBracketed('en', text).map((span) => wordsAt(text, span))).toEqual(words);
  expect(findBracketed('zh', text)).toEqual([]);
});

describe('a record made in 0.1.0', () => {
  const locate = (article, span?) =>
    locateRecord(newRecord('note', source, released(article), 'en', span), article);

  test('on a whole article is found, and shows the corrected words', () => {
    for (const article of corrected) {
      expect(locate(article)).toMatchObject({
        state: 'found',
        span: null,
        corrected: { words: article.textEn },
      });
    }
  });

  test('on any sentence or word of a corrected article is found at its own place', () => {
    const lost = corrected.flatMap((article) => {
      const text = published(article);
      const words = [...text.matchAll(/\S+/g)].map(({ index, 0: word }) => ({
        start: index,
        end: index + word.length,
      }));
      return [...splitSentences(text), ...words].filter((span) => {
        const found = locate(article, span).corrected;
        // Only words that a correction replaced may come back as others.
        if (!found?.words.includes('[')) {
          return found?.words !== wordsAt(text, span) || found.address.start !== span.start;
        }
        return found.address.start > span.start || found.address.end < span.end;
      });
    });
    expect(lost).toEqual([]);
  });

  test.each([
    [724, 'A lessor may rescind', 'A [lessee] may rescind'],
    [525, 'order of performance', '[no order] of performance'],
    [1165, 'interests shall bear', 'interests [and thus causes damage] shall bear'],
    [1084, 'situations of both parents.', 'situations of both parents.'],
  ])('on %i, “%s”, reads “%s”', (number, before, after) => {
    const article = articles.find((each) => each.number === number);
    const { span } = locate(article, spanOf(published(article), before));
    expect(wordsAt(article.textEn, span)).toBe(after);
  });

  test('on words that the law no longer has is still reported', () => {
    const [article] = corrected;
    const record = { ...newRecord('note', source, article, 'en'), quote: 'Other words.' };
    expect(locateRecord(record, article).state).toBe('text-changed');
  });
});

test('a new excerpt inside a correction keeps its brackets, and its address finds it', () => {
  for (const article of corrected) {
    const { textEn, corrections } = article;
    for (const correction of corrections) {
      const inside = { start: correction.start + 1, end: correction.end - 1 };
      const record = newRecord('favourite', source, article, 'en', inside);
      const { words, address } = locateRecord(record, article).corrected;
      expect([record.quote, words]).toEqual([words, wordsAt(textEn, correction)]);
      expect(wordsAt(textEn, fromPublished(address, corrections)).trim()).toBe(words);
    }
  }
});

test('a place after a correction is kept by its offset in the published text', async () => {
  const { article } = await provision('cc-2020:539');
  const [now, then] = [article.textEn, published(article)].map((text) => spanOf(text, 'revoke'));
  expect(now).not.toEqual(then);
  expect(toPublished(now, article.corrections)).toEqual(then);
  expect(fromPublished(then, article.corrections)).toEqual(now);
});
