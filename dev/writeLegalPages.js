import { escapeText } from 'entities';
import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { READING_WIDTH, colors } from '../chart-book-app/src/constants/look.js';
import legal from '../chart-book-app/src/constants/text/legal.js';

const element = (tag) => (text) => `<${tag}>${escapeText(text)}</${tag}>`;

const section = ([heading, ...paragraphs]) =>
  element('h2')(heading) + paragraphs.map(element('p')).join('');

const links = Object.entries(legal)
  .map(([name, { title }]) => `<a href="${name}.html">${escapeText(title)}</a>`)
  .join('\n');

const page = ({ title, sections }) => `<!doctype html>
  <!-- Written by dev/writeLegalPages.js from src/constants/text/legal.js. -->
  <html lang="en">
  <head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${element('title')(`${title} · Shedbook`)}
  <link rel="stylesheet" href="legal.css">
  </head>
  <body>
  <main>${element('h1')(title)}${sections.map(section).join('')}</main>
  <nav><a href="./">Shedbook</a>\n${links}</nav>
  </body>
  </html>`;

const STYLE = `/* Written by dev/writeLegalPages.js. */
  body { max-width: ${READING_WIDTH}px; margin: auto; padding: 24px; font: 16px/1.6 system-ui, sans-serif;
    background: ${colors.page}; color: ${colors.secondaryText} }
  h1 { font-size: 28px; color: ${colors.gold} }
  h2 { margin-top: 32px; font-size: 20px; color: ${colors.text} }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 32px; border-top: 1px solid ${colors.border} }
  a { padding: 12px 0; color: ${colors.violetText} }`;

async function publish(filepath, text) {
  const formatted = await format(text, { filepath, printWidth: 100 });
  writeFileSync(new URL(`../chart-book-app/public/${filepath}`, import.meta.url), formatted);
}

await publish('legal.css', STYLE);
for (const [name, contents] of Object.entries(legal)) await publish(`${name}.html`, page(contents));
