import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import legal from '../../../src/constants/text/legal.js';

for (const [name, { title, sections }] of Object.entries(legal)) {
  test(`${name}.html says what the app says`, () => {
    const html = readFileSync(new URL(`../../../public/${name}.html`, import.meta.url), 'utf8');
    const [main] = html.match(/<main>.*<\/main>/s);
    const words = main.replace(/(<.*?>|\s)+/g, ' ').trim();
    assert.equal(words, [title, ...sections.flat()].join(' '), 'Run dev/writeLegalPages.js');
  });
}
