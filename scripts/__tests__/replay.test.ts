import Papa from 'papaparse';

import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import { createWorkspace, runScript, SWING_CSV } from './scriptWorkspace';

const HEADER = 't,ax,ay,az,gx,gy,gz';

const { writeFile } = createWorkspace();
const swingFile = writeFile('swing.csv', SWING_CSV);
const restFile = writeFile('rest.csv', `${HEADER}\n0,0,0,9.81,0,0,0`);
const armSwingFile = writeFile(
  'armSwing.csv',
  Papa.unparse(recordMotion(createSwing({ sportId: 'tennis' }))),
);
const malformedFile = writeFile('malformed.csv', `${HEADER}\n0,0,0,up,0,0,0`);
const wrongUnitFile = writeFile('wrongUnit.csv', `${HEADER}\n0,0,0,1,0,0,0`);

// Starting a process is slow, so the tests of each group share one run.

describe('valid files with --json', () => {
  const files = [swingFile, restFile, armSwingFile];
  const { status, stdout } = runScript('replay', ['--sport=tennis', '--json', ...files]);
  const reports = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  it('exits with code 0', () => {
    expect(status).toBe(0);
  });

  it('prints one line for each file, in order', () => {
    expect(reports.map(({ file }) => file)).toEqual(files);
  });

  it("reports a swing on the file's clock", () => {
    expect(reports[0].swings).toMatchObject([{ startMs: expect.closeTo(2043, 0) }]);
  });

  it("reports a swing's path", () => {
    expect(Object.keys(reports[2].swings[0].path)).toEqual([
      'points',
      'planeTiltDeg',
      'lengthM',
      'maxHandSpeedKmh',
    ]);
  });

  it('reports a null tempo outside golf', () => {
    expect(reports[2].swings[0].tempo).toBeNull();
  });

  it('reports empty lists for a file without motion', () => {
    expect(reports[1]).toEqual({ file: restFile, swings: [], rejections: [] });
  });
});

describe('invalid files before a valid one', () => {
  const files = [malformedFile, wrongUnitFile, swingFile];
  const { status, stdout, stderr } = runScript('replay', ['--sport=tennis', ...files]);

  it('exits with code 1', () => {
    expect(status).toBe(1);
  });

  it('names the line of a malformed file', () => {
    expect(stderr).toContain(`${malformedFile}: line 2:`);
  });

  it('names the wrong unit of a file', () => {
    expect(stderr).toContain(`${wrongUnitFile}: acceleration appears to be in g`);
  });

  it('still replays the valid file', () => {
    expect(stdout).toContain(`${swingFile}: 1 counted`);
  });

  it('prints a table without --json', () => {
    expect(stdout).toMatch(/^start ms .*\n2043 .* forehand /m);
  });
});

describe('an unknown sport', () => {
  const { status, stderr } = runScript('replay', ['--sport=polo', swingFile]);

  it('exits with code 1', () => {
    expect(status).toBe(1);
  });

  it('lists the sports', () => {
    expect(stderr).toContain('tableTennis');
  });
});
