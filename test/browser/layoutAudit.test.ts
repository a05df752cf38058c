import path from 'node:path';

import { launchChromium } from '../../dev/launchChromium';

const INSETS = { left: 20, right: 20, top: 0, bottom: 0 };
const STYLE = `<style>
  body { margin: 20px }
  [role=button] { width: 60px; height: 44px; line-height: 44px }
</style>`;

let browser;
let page;

async function findDefects(html) {
  await page.setContent(STYLE + html);
  return page.evaluate((insets) => globalThis.findLayoutDefects(insets), INSETS);
}

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
  await page.addScriptTag({ path: path.join(__dirname, 'support/layoutAudit.js') });
});

afterAll(() => browser?.close());

test('accepts a list that scrolls', async () => {
  const html = `<div style="height: 60px; overflow: hidden auto">
    <div role="button">A</div><div role="button">B</div>
  </div>`;

  expect(await findDefects(html)).toEqual([]);
});

test('accepts line breaks between words and in Japanese', async () => {
  const html = '<div style="width: 70px">Good morning いらっしゃいませこちらへ</div>';

  expect(await findDefects(html)).toEqual([]);
});

test.each([
  [
    'text "Photograph" breaks inside the word "Photograph"',
    '<div style="width: 50px; overflow-wrap: break-word">Photograph</div>',
  ],
  ['the page is empty', ''],
  ['control "A" measures 43x44', '<div role="button" style="width: 43px">A</div>'],
  ['text "A" has font size 11', '<div style="font-size: 11px">A</div>'],
  ['text "A" is outside the safe area', '<div style="margin-left: -5px">A</div>'],
  [
    'control "A" overlaps control "B"',
    '<div role="button">A</div><div role="button" style="margin-top: -5px">B</div>',
  ],
  [
    'text "Introductions" is clipped or overflows its container',
    '<div role="button">Introductions</div>',
  ],
  [
    'text "Introductions" is clipped or overflows its container',
    '<div style="width: 30px; overflow: hidden; text-overflow: ellipsis">Introductions</div>',
  ],
])('reports that %s', async (expectedDefect, html) => {
  expect(await findDefects(html)).toEqual([expectedDefect]);
});
