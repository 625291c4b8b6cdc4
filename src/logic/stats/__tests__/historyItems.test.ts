import { buildSwingSummary } from '@dev/fixtures/builders';

import { buildHistoryItems } from '../historyItems';

function buildSwingAt(id: string, sessionId: string, localTime: string) {
  return buildSwingSummary({ id, sessionId, startedAtMs: Date.parse(localTime) });
}

describe('buildHistoryItems', () => {
  const swings = [
    buildSwingAt('first', 'morning', '2026-05-01T09:00'),
    buildSwingAt('second', 'night', '2026-05-01T23:58'),
    buildSwingAt('third', 'night', '2026-05-01T23:59'),
    buildSwingAt('fourth', 'night', '2026-05-02T00:01'),
  ];

  it('lists swings newest first under their day and session', () => {
    const rows = buildHistoryItems(swings).map((item) =>
      item.kind === 'swing' ? item.swing.id : item.kind,
    );

    expect(rows.join(' ')).toBe('day session fourth day session third second session first');
  });

  it('gives a session that crosses midnight a distinct key on each day', () => {
    const keys = buildHistoryItems(swings).map((item) => item.key);

    expect(new Set(keys).size).toBe(keys.length);
  });

  it('leaves the order of its input unchanged', () => {
    buildHistoryItems(swings);

    expect(swings.map((swing) => swing.id)).toEqual(['first', 'second', 'third', 'fourth']);
  });
});
