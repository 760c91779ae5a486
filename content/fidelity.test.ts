// Holds the pack against the source files. It reads them with plain string operations and none of
// the parser's code, so that a fault in the parser cannot hide itself.
import { DatabaseSync } from 'node:sqlite';
import { PACK_FILE } from './paths';
import { readCatalogue } from './sources/catalogue';
import { defaultOrigin } from './sources/origin';
import { readSourceFiles } from './sources/readSourceFiles';

const sources = readCatalogue();
const code = sources[0];
const db = new DatabaseSync(PACK_FILE, { readOnly: true });
let textOf;

beforeAll(async () => {
  textOf = await readSourceFiles([...sources.map(({ zh }) => zh), code.en], defaultOrigin());
}, 120_000);
afterAll(() => db.close());

/** A document's divisions and rows, interleaved as a reader meets them. */
function readingOrder(documentId) {
  const nodes = db.prepare('SELECT * FROM toc_node WHERE document_id = ?').all(documentId);
  const unseen = new Map(nodes.map((node) => [node.id, node]));
  const enter = (id) => {
    const node = unseen.get(id);
    unseen.delete(id);
    return node ? [...enter(node.parent_id), node] : [];
  };
  return db
    .prepare('SELECT * FROM article WHERE document_id = ? ORDER BY position')
    .all(documentId)
    .flatMap((row) => [...enter(row.toc_node_id), row]);
}

const unpadded = (text) => text.replace(/\s/g, '');
const nonEmptyLines = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

const HEADING = /^(第[^条]{1,4}[编章节]\s|[总分附]\s*则$)/;

function markdownLines(markdown) {
  const body = markdown
    .slice(markdown.indexOf('\n---\n') + 5)
    // One file has its preamble as the last entry of its 目录.
    .replace(/^## 目\s*录$.*?(^- [^\n]*。\n)?\n---$/ms, '$1')
    .replace(/<details.*<\/details>/s, '')
    .replace(/^---$/gm, '');
  return nonEmptyLines(body).map((line) => {
    const text = line.replace(/^(#+|>|-) /, '').replaceAll('**', '');
    if (line.startsWith('#') || HEADING.test(text)) return unpadded(text);
    return text.replace(/^(第[^条]{1,8}条)\s+/, '$1').replace(/^(\d+[.．]) ?(【.+?】)\s+/, '$1$2');
  });
}

function caseLines(json) {
  return nonEmptyLines(JSON.parse(json).全文.replace(/关键词[:：\s]*/, '关键词\n'));
}

function packLines(documentId) {
  return readingOrder(documentId).flatMap((row) => {
    if (row.label_zh) return unpadded(row.label_zh);
    const heading = row.has_official_heading ? `【${row.heading}】` : '';
    if (row.number) return (row.number_label + heading + row.text_zh).split('\n');
    return [row.number_label, ...row.text_zh.split('\n')].filter(Boolean);
  });
}

describe.each(sources.map((source) => [source.id, source]))('%s', (id, source) => {
  test('has every character and paragraph break of its source, in order', () => {
    const text = textOf(source.zh);
    const original = source.type === 'case' ? caseLines(text) : markdownLines(text);
    const [first, ...rest] = packLines(id);
    if (source.type === 'minutes') {
      // Its title stands after the covering notice.
      expect(original.filter((line) => line !== source.title)).toEqual([first, ...rest]);
      return;
    }

    // Only the title and the adoption note are centred over several lines in the source.
    const head = original.slice(0, -rest.length).join('');
    expect(original.slice(-rest.length)).toEqual(rest);
    expect(head.slice(-first.length)).toBe(first);
    const bare = (title) => unpadded(source.type === 'case' ? title.replace(/[:：]/, '') : title);
    expect([bare(source.title), bare(source.title + source.doc_number)]).toContain(
      bare(head.slice(0, -first.length)),
    );
    if (!/^（.*）$/.test(first)) expect(original.at(-rest.length - 1)).toBe(first);
  });
});

describe('the English', () => {
  const words = (text) => text.match(/[\w'’%]+(-\w+)*/g) ?? [];
  const published = (row) => {
    const replaced = JSON.parse(row.corrections ?? '[]').map((each) => each.published);
    return row.text_en?.replace(/\[.*?\]/g, () => replaced.shift());
  };
  const sourceText = () => textOf(code.en).split(/^---$/m).at(-1);

  test('has, but for its corrections, exactly the words of its source', () => {
    const { title_en } = db.prepare('SELECT title_en FROM document WHERE id = ?').get(code.id);
    const rows = readingOrder(code.id).flatMap((row) => [row.label_en, published(row)]);
    expect(words([title_en, ...rows].join(' ')).sort()).toEqual(words(sourceText()).sort());
  });

  test('keeps them in order, except in the articles that the PDF scrambled', () => {
    const source = `${words(sourceText()).join(' ')} `;
    const reordered = readingOrder(code.id)
      .filter((row) => row.number)
      .filter(
        (row) => !source.includes(`${words(`${row.label_en} ${published(row)}`).join(' ')} `),
      );
    expect(reordered.map((row) => row.number)).toEqual([58, 254, 285, 781, 878]);
  });
});
