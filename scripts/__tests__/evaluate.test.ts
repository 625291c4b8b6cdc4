import { createWorkspace, runScript, SWING_CSV } from './scriptWorkspace';

const { directory, writeFile } = createWorkspace();
writeFile('swing.csv', SWING_CSV);

function evaluateLabels(swingTimesMs: number[]) {
  writeFile(
    'manifest.json',
    JSON.stringify([{ file: 'swing.csv', category: 'swing', sport: 'tennis', swingTimesMs }]),
  );
  return runScript('evaluate', [directory]);
}

it('exits with code 0 when the targets are met', () => {
  expect(evaluateLabels([2200])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Recall, mean.* 100\.0 % .* met/m),
  });
});

it('exits with code 1 when a target is missed', () => {
  expect(evaluateLabels([2200, 4000])).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(/^Recall, mean.* 50\.0 % .* MISSED/m),
  });
});
