import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createWorkspace } from '../../__tests__/scriptWorkspace';
import { readManifests } from '../manifest';

const { directory, writeFile } = createWorkspace();

function readSingleFile(relativePath: string, text = '') {
  const parentDirectory = path.join(directory, path.dirname(relativePath));
  mkdirSync(parentDirectory, { recursive: true });
  writeFile(relativePath, text);
  return readManifests(parentDirectory);
}

it('lists a recording in a handling directory without a manifest', () => {
  expect(readSingleFile('handling/toss.csv')).toMatchObject([
    { category: 'handling', file: 'toss.csv' },
  ]);
});

it('takes the sport of a gentle stroke from its file name', () => {
  expect(readSingleFile('gentle/tableTennis2.csv')).toMatchObject([
    { category: 'gentle', sport: 'tableTennis' },
  ]);
});

it('rejects a gentle stroke whose file name has no sport', () => {
  expect(() => readSingleFile('unnamed/gentle/child.csv')).toThrow(
    'child.csv: the name must contain',
  );
});

it('names the invalid field of a manifest', () => {
  const entry = { file: 'swing.csv', category: 'swing', sport: 'tennis', swingTimesMs: 'none' };

  expect(() => readSingleFile('invalid/manifest.json', JSON.stringify([entry]))).toThrow(
    '[0].swingTimesMs',
  );
});
