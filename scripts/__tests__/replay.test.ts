import { createWorkspace, runScript, SWING_CSV } from './scriptWorkspace';

const { writeFile } = createWorkspace();
const swingFile = writeFile('swing.csv', SWING_CSV);
const restFile = writeFile('rest.csv', 't,ax,ay,az,gx,gy,gz\n0,0,0,9.81,0,0,0');
const badFile = writeFile('bad.csv', 't,ax,ay,az,gx,gy,gz\n0,0,0,up,0,0,0');

it('prints one JSON line for each file, in order', () => {
  const { stdout } = runScript('replay', ['--sport', 'tennis', '--json', swingFile, restFile]);

  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    {
      file: swingFile,
      swings: [{ startMs: expect.closeTo(2043, 0), isSaturated: false }],
      rejections: [],
    },
    { file: restFile, swings: [], rejections: [] },
  ]);
});

it('prints a table by default', () => {
  const { stdout } = runScript('replay', ['--sport', 'tennis', swingFile]);

  expect(stdout).toMatch(/^start ms .*\n2043 .* forehand /m);
});

it('names the line of a bad file, exits with code 1 and still replays the other files', () => {
  const result = runScript('replay', ['--sport', 'tennis', badFile, swingFile]);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${badFile}: line 2:`),
    stdout: expect.stringContaining(swingFile),
  });
});

it('lists the sports when given an unknown one', () => {
  const result = runScript('replay', ['--sport', 'polo', swingFile]);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('tableTennis') });
});
