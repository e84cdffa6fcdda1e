import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { ANDROID, IOS, readReply } from '@/features/sources/phone/replies';

import { filesIn, ROOT } from './support/expo';

registerDynamicLanguage({ swift, kotlin });

const read = (path) => readFileSync(path, 'utf8');
const typescript = (name) => read(join(ROOT, 'src/features/sources/phone', name));
const captures = (code, pattern) => [...code.matchAll(pattern)].map((match) => match.slice(1).find(Boolean));
const sorted = (names) => [...new Set(names)].sort();

/** The parser mends some faults by inventing an empty node instead of reporting an error. */
function faultsIn(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (start.index === end.index && node.parent())) {
    return [`line ${start.line + 1}: ${node.text() || `missing ${node.kind()}`}`];
  }
  return node.children().flatMap(faultsIn);
}

function fieldsOf(schema) {
  const { entries = {}, options = [], item, wrapped } = schema;
  const inner = [...Object.values(entries), ...options, item, wrapped].filter(Boolean);
  return [...Object.keys(entries), ...inner.flatMap(fieldsOf)];
}

const PLATFORMS = [
  {
    name: 'iOS',
    language: 'swift',
    ending: '.swift',
    replies: IOS,
    field: /(?<!case )"(\w+)": |\["(\w+)"\] =/g,
    part: /case "(\w+)":/g,
    elsewhere: 'Android',
    broken: ['func f() { let x = [1, 2 }', 'func f() { g(1 }'],
  },
  {
    name: 'Android',
    language: 'kotlin',
    ending: '.kt',
    replies: ANDROID,
    field: /"(\w+)" to /g,
    part: /"(\w+)" ->/g,
    elsewhere: 'iOS',
    broken: ['fun f() { val x = }', 'fun f() { g(1 }'],
  },
];

describe.each(PLATFORMS)('$name', ({ language, ending, replies, field, part, elsewhere, broken }) => {
  const files = filesIn(join(ROOT, 'modules'), ending);
  const code = files.map(read).join('\n');

  it.each(files.map((path) => [basename(path), path]))('%s parses', (_, path) => {
    expect(faultsIn(parse(language, read(path)).root())).toEqual([]);
  });

  it.each(broken)('%s would not', (snippet) => {
    expect(faultsIn(parse(language, snippet).root())).not.toEqual([]);
  });

  it('has the module name and the functions that TypeScript calls, with as many arguments', () => {
    const binding = typescript('native.ts');
    expect(captures(code, /\bName\("(\w+)"\)/g)).toEqual(
      captures(binding, /requireNativeModule<\w+>\('(\w+)'/g),
    );

    const signature = (name, parameters = '') => `${name}/${parameters.split(':').length - 1}`;
    const declared = [...binding.matchAll(/(?:(\w+) only\. \*\/\n)? +(\w+)\((.*)\): Promise/g)]
      .filter(([, only]) => only !== elsewhere)
      .map(([, , name, parameters]) => signature(name, parameters));
    const defined = [...code.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\) \{(.*->)?/g)].map(
      ([, name, parameters]) => signature(name, parameters),
    );
    expect(sorted(defined)).toEqual(sorted(declared));
    expect(declared).toContain('read/1');
  });

  it('answers for the parts that TypeScript decodes', () => {
    const { clock, bluetooth, usage, ...parts } = replies;
    expect(sorted(captures(code, part))).toEqual(sorted(Object.keys(parts)));
  });

  it('returns the fields that TypeScript expects, and no others', () => {
    const expected = [readReply, ...Object.values(replies)].flatMap(fieldsOf);
    expect(sorted(captures(code, field))).toEqual(sorted(expected));
  });
});

it('keeps out of iOS backups the folder that expo-sqlite uses', () => {
  expect(read(join(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'))).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
  expect(read(join(ROOT, 'modules/device-counters/ios/DeviceCountersModule.swift'))).toMatch(
    /documentsDirectory\.appendingPathComponent\("SQLite"[^}]+isExcludedFromBackup = true/,
  );
});
