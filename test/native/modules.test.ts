import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const FILES = readdirSync('modules', { recursive: true, encoding: 'utf8' }).map(
  (file) => `modules/${file}`,
);
const read = (file: string) => readFileSync(file, 'utf8');
const found = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), ([, name]) => name))].sort();

function syntaxErrors(language: string, input: string) {
  const rule = JSON.stringify({ id: 'error', language, rule: { kind: 'ERROR' } });
  const { stdout } = spawnSync(
    'node_modules/.bin/ast-grep',
    ['scan', '--inline-rules', rule, '--stdin', '--json'],
    { input },
  );
  return JSON.parse(stdout.toString()).map(({ text }: { text: string }) => text);
}

test.each(FILES.filter((file) => /\.(swift|kt)$/.test(file)))('%s parses', (file) => {
  const language = file.endsWith('.kt') ? 'kotlin' : 'swift';
  expect(syntaxErrors(language, read(file))).toEqual([]);
  expect(syntaxErrors(language, `${read(file)} ) {`)).not.toEqual([]);
});

test.each([
  ['store-billing', '.swift', 'AppStore'],
  ['store-billing', '.kt', 'Play'],
  ['balances-widget', '.kt', 'AndroidWidget'],
])('%s has the same names in TypeScript and in %s', (module, ending, prefix) => {
  const native = FILES.filter((file) => file.includes(module) && file.endsWith(ending))
    .map(read)
    .join();
  const typed = read(`modules/${module}/index.ts`);
  const declared = found(typed, new RegExp(`interface ${prefix}[^{]*\\{([^}]*)`, 'g')).join();

  expect(found(native, /\bName\("(\w+)"/g)).toEqual(found(typed, />\('(\w+)'\)/g));
  expect(found(native, /Events\("(\w+)"/g)).toEqual(found(typed, /event: '(\w+)'/g));
  expect(found(native, /sendEvent\("(\w+)"/g)).toEqual(found(typed, /event: '(\w+)'/g));
  expect(found(native, /AsyncFunction\("(\w+)"/g)).toEqual(found(declared, /^ {2}(\w+)\(/gm));
  expect(found(native, /"(\w+)"(?::| to )/g)).toEqual(found(declared, /^ {2}(\w+)\??:/gm));
  const [className] = found(native, /class (\w+) ?: Module/g);
  expect(read(`modules/${module}/expo-module.config.json`)).toContain(
    `"${[...found(native, /^package (.+)/gm), className].join('.')}"`,
  );
});

test('the Android widget reads the snapshot’s fields, and names only resources that exist', () => {
  const ofWidget = FILES.filter((file) => /balances-widget.*\.(kt|xml)$/.test(file));
  const all = ofWidget.map(read).join();
  const [content] = found(read('src/ports/homeScreen.ts'), /interface WidgetContent ([^]*?)\n\}/g);
  expect(found(all, /\.(?:get|opt)(?:String|Boolean|JSONArray)\("(\w+)"/g)).toEqual(
    found(content, /(\w+):/g),
  );

  const defined = found(`${all} ${ofWidget.join(' ')}`, /(?:@\+id\/| name="|res\/\w+\/)(\w+)/g);
  expect(defined).toEqual(expect.arrayContaining(found(all, /(?:[ (]R\.\w+\.|@[a-z]+\/)(\w+)/g)));
});
