import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { REPOSITORY_ROOT } from '../../content/paths';

registerDynamicLanguage({ kt: kotlin, swift });

/** The parser marks what it cannot read, and puts an empty leaf where something is missing. */
function faultsIn(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index))
    return [`${node.kind()} at line ${start.line + 1}`];
  return node.children().flatMap(faultsIn);
}

const faults = (language, code) => faultsIn(parse(language, code).root());

it.each(
  globSync(['ios/{CivilCode,Shared,Widgets}/*.swift', 'android/app/src/**/*.kt'], {
    cwd: REPOSITORY_ROOT,
  }),
)('%s parses', (file) =>
  expect(faults(file.split('.').pop(), readFileSync(join(REPOSITORY_ROOT, file), 'utf8'))).toEqual(
    [],
  ),
);

it.each([
  ['swift', 'func f() { g(1, 2 }'],
  ['swift', 'struct A { let b: Int'],
  ['kt', 'fun f() { g(1, 2 }'],
  ['kt', 'class A { val b = 1'],
])('finds the fault in the %s of %s', (language, code) => {
  expect(faults(language, code)).not.toEqual([]);
});
