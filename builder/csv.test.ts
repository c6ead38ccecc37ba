import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { z } from 'zod';
import { numberCell, readCsv, textCell } from './csv';

const folder = mkdtempSync(path.join(tmpdir(), 'fellway-csv-'));
after(() => rmSync(folder, { recursive: true }));

function read(content: string | Buffer) {
  writeFileSync(path.join(folder, 'list.csv'), content);
  return readCsv(path.join(folder, 'list.csv'), z.object({ name: textCell, heightM: numberCell }));
}

for (const [form, content] of Object.entries({
  plain: 'name,heightM\n"Dodd, Great",857.5\n',
  'a byte order mark and Windows line ends': '\uFEFFname,heightM\r\n"Dodd, Great",857.5\r\n',
  'a comma and a line break in a heading':
    '"Notes, if\nany",name,heightM\n1,"Dodd, Great",8.575E+02',
  semicolons: 'name;heightM\nDodd, Great;857.5',
  tabs: 'name\theightM\nDodd, Great\t857.5\n',
  'a title and empty rows': 'My fells,\n\nname,heightM\n,\n"Dodd, Great",857.5\n\n',
  'other headings, in another order': 'Height M , Notes,NAME\n 857.5 ,,"Dodd,  Great "\n',
})) {
  test(`a table is read the same with ${form}`, () => {
    assert.deepEqual(read(content), [{ name: 'Dodd, Great', heightM: 857.5 }]);
  });
}

for (const [fault, content, message] of [
  ['a missing column', 'name,metres\nDodd,857', /list\.csv: there is no column named heightM/],
  ['a doubled column', 'name,heightM,name\nDodd,857,x', /line 1: two columns are named name/],
  ['an empty number', 'name,heightM\nDodd,1\nPike,', /line 3: heightM is ""/],
  ['a decimal comma', 'name;heightM\nDodd;857,5', /line 2: heightM is "857,5": write a plain/],
  ['an unquoted comma', 'name,heightM\nDodd,1,200', /line 2: it has more cells than the header/],
  ['an open quote', 'name,heightM\n"Dodd,857', /list\.csv: Quote Not Closed/],
  ['another encoding', Buffer.from('name,heightM\nCafé,1', 'latin1'), /save it as UTF-8/],
] as const) {
  test(`${fault} is refused, with its cause`, () => assert.throws(() => read(content), message));
}
