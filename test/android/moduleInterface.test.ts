import { describe, expect, test } from 'vitest';

import { AUDIO_DIRECTORY } from '@/constants/storage';
import * as constants from '@/modules/ohalso/constants';

import {
  extractMatches,
  kotlinDeclarations,
  kotlinSources,
  MODULE_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
} from './nativeSources';

const typescript = readText(MODULE_DIRECTORY, 'index.ts').replace(/\/\*\*.*?\*\//gs, '');
const kotlin = kotlinSources.join('\n');

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  string: 'String',
  'string | null': 'String?',
  'string[]': 'List<String>',
  'number[]': 'List<Double>',
  WidgetKind: 'String',
};

/** The sorted matches of `namePattern` inside the first match of `blockPattern`. */
function extractNames(source: string, blockPattern: RegExp, namePattern: RegExp) {
  const [block] = extractMatches(source, blockPattern);
  return extractMatches(block!, namePattern).sort();
}

describe('the TypeScript interface and the Kotlin module', () => {
  test('have the same name', () => {
    expect(extractMatches(kotlin, / Name\("(\w+)"\)/g)).toEqual(
      extractMatches(typescript, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('have the same functions, parameter names and parameter types', () => {
    const expected = extractMatches(typescript, /^ {2}(\w+)\((.*)\): Promise</gm).map((signature) =>
      signature.replace(/: ([^,]+)/g, (_match, type: string) => `: ${KOTLIN_TYPES[type]}`),
    );
    const actual = extractMatches(kotlin, /AsyncFunction[^(]*\("(\w+)"\)[^{]*\{(?: (.+?) ->)?/g);
    expect(actual.sort()).toEqual(expected.sort());
  });

  test.each([
    ['declare', extractNames(kotlin, / Events\((.+?)\)/gs, /"(\w+)"/g)],
    ['send', extractMatches(kotlin, /sendEvent\("(\w+)"/g).sort()],
  ])('%s the same events', (_verb, kotlinEvents) => {
    expect(kotlinEvents).toEqual(
      extractNames(typescript, /type OhAlsoEvents = \{(.+?)\n\};/gs, /(\w+)\(/g),
    );
  });

  test('have the same view props', () => {
    const types = readText(PROJECT_DIRECTORY, 'types/hardwareKeyboard.ts');
    expect(extractMatches(kotlin, / Prop\("(\w+)"\)/g).sort()).toEqual(
      extractNames(types, /interface FocusGuardProps \{(.+?)\}/gs, /(\w+): boolean/g),
    );
  });

  test('have the same event payload keys', () => {
    expect(extractMatches(kotlin, /sendEvent\("(\w+)", mapOf\("(\w+)"/g).sort()).toEqual(
      extractMatches(typescript, /(\w+)\(event: \{ (\w+):/g).sort(),
    );
  });

  test.each([
    ['RecordedAudio', /fun toMap\(\)(.+?)\n\}/gs],
    ['QuickAccessState', /fun getQuickAccessState\((.+?)\n\)/gs],
  ])('have the same %s fields', (interfaceName, kotlinPattern) => {
    const interfacePattern = new RegExp(`interface ${interfaceName} \\{(.+?)\\}`, 'gs');
    expect(extractNames(kotlin, kotlinPattern, /"(\w+)" to /g)).toEqual(
      extractNames(typescript, interfacePattern, /(\w+):/g),
    );
  });

  test.each([
    ['source', 'CaptureSource'],
    ['hint', 'CaptureHint'],
  ])('have the same %s values', (field, enumName) => {
    const enumPattern = new RegExp(`enum class ${enumName}(.+?)\\}`, 'gs');
    expect(extractNames(kotlin, enumPattern, /"(\w+)"/g)).toEqual(
      extractNames(typescript, new RegExp(`${field}:(.+?);`, 'gs'), /'(\w+)'/g),
    );
  });

  test.each(Object.entries({ ...constants, AUDIO_DIRECTORY }))(
    'have the same %s',
    (name, value) => {
      const pattern = new RegExp(`^const val ${name} = (.+)$`, 'gm');
      expect(extractMatches(kotlin, pattern)).toEqual([JSON.stringify(value)]);
    },
  );
});

describe('the Kotlin sources', () => {
  const moduleNames = new Set([...kotlinDeclarations, 'com.ohalso.capture.R']);

  test('import only declarations that exist in the module', () => {
    const imports = extractMatches(kotlin, /^import (com\.ohalso\.\S+)$/gm);
    expect(imports.filter((name) => !moduleNames.has(name))).toEqual([]);
  });

  test('import every name that another file imports and that they use', () => {
    const importPattern = /^import .*\b(\w+)$/gm;
    const importedNames = new Set(extractMatches(kotlin, importPattern));
    const missingImports = kotlinSources.flatMap((source) => {
      const [packageName] = extractMatches(source, /^package (.+)$/gm);
      const code = source.replace(/\/\*\*.*?\*\/|"(?:\\.|[^"\\\n])*"|\/\/[^\n]*/gs, '');
      // `View(Name::class)` is a function of the module definition, not Android's class.
      return extractMatches(code, /(?<![.\w])(?!View\(\w+::class)(\w+)/g)
        .filter((name) => importedNames.has(name) && !moduleNames.has(`${packageName}.${name}`))
        .filter((name) => !new RegExp(`^import .*\\b${name}$`, 'm').test(source));
    });
    expect(missingImports).toEqual([]);
  });
});
