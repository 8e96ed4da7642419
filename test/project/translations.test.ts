import {readdirSync, readFileSync} from 'node:fs';
import {en} from '../../src/i18n/en';
import {pt} from '../../src/i18n/pt';

function flattenStrings(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(resources) {
  return flattenStrings(resources).map(([key, text]) => [
    key,
    (text.match(/{{.*?}}/g) ?? []).sort(),
  ]);
}

test('Portuguese has every English key, with the same placeholders', () => {
  expect(listPlaceholders(pt)).toEqual(listPlaceholders(en));
});

test('the source uses every key', () => {
  const source = readdirSync('src', {recursive: true})
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');

  function isUsed(key) {
    const lastDot = key.lastIndexOf('.');
    const isHomeToolKey = key.endsWith('.hint');
    return (
      isHomeToolKey ||
      source.includes(`'${key}'`) ||
      source.includes(`\`${key.slice(0, lastDot)}.\${`)
    );
  }

  const keys = flattenStrings(en).map(([key]) =>
    key.replace(/_(zero|one|other)$/, ''),
  );
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
