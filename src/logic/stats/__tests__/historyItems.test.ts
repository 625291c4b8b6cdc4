import { buildSwingSummary } from '@dev/fixtures/builders';

import { buildHistoryItems, groupHistoryDays } from '../historyItems';

function buildSwingAt(id: string, sessionId: string, localTime: string) {
  return buildSwingSummary({
    id,
    sessionId,
    startedAtMs: Date.parse(`${localTime}Z`),
    utcOffsetMinutes: 0,
  });
}

const swings = [
  buildSwingAt('first', 'night', '2026-05-01T23:59'),
  buildSwingAt('second', 'night', '2026-05-02T00:01'),
  buildSwingAt('third', 'morning', '2026-05-02T09:00'),
  buildSwingAt('fourth', 'evening', '2026-05-02T18:00'),
  buildSwingAt('fifth', 'evening', '2026-05-02T18:01'),
];

describe('groupHistoryDays', () => {
  it('lists days and their sessions newest first', () => {
    const sessionIds = groupHistoryDays(swings).map((day) =>
      day.sessions.map(([swing]) => swing.sessionId),
    );

    expect(sessionIds).toEqual([['evening', 'morning'], ['night']]);
  });

  it('keeps a session that crosses midnight whole under its first day', () => {
    const [, firstDay] = groupHistoryDays(swings);

    expect(firstDay.sessions).toEqual([[swings[0], swings[1]]]);
  });
});

describe('buildHistoryItems', () => {
  function formatRows(isExpandedBySessionId: Record<string, boolean>) {
    return buildHistoryItems(
      groupHistoryDays(swings),
      new Map(Object.entries(isExpandedBySessionId)),
    )
      .map((item) => (item.kind === 'swing' ? item.swing.id : item.kind))
      .join(' ');
  }

  it('expands only the latest day by default, newest swing first', () => {
    expect(formatRows({})).toBe('day session fifth fourth session third day session');
  });

  it('omits the swings of a collapsed session', () => {
    expect(formatRows({ evening: false })).toBe('day session session third day session');
  });

  it('lists the swings of an expanded session on an earlier day', () => {
    expect(formatRows({ night: true })).toMatch(/day session second first$/);
  });

  it('leaves the order of its input unchanged', () => {
    const days = groupHistoryDays(swings);

    buildHistoryItems(days, new Map());

    expect(days[0].sessions[0].map((swing) => swing.id)).toEqual(['fourth', 'fifth']);
  });
});
