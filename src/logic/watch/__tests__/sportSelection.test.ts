import { createNextSelection, mergeSelections, type SportSelection } from '../sportSelection';

const phone: SportSelection = { sportId: 'golf', selectedAtMs: 100 };

it('prefers the later selection', () => {
  const watch: SportSelection = { sportId: 'tennis', selectedAtMs: 101 };

  expect(mergeSelections({ phone, watch })).toBe(watch);
});

it("prefers the phone's selection on a tie", () => {
  const watch: SportSelection = { sportId: 'tennis', selectedAtMs: 100 };

  expect(mergeSelections({ phone, watch })).toBe(phone);
});

it('supersedes a selection whose timestamp is ahead of the clock', () => {
  const watch = createNextSelection(phone, 'tennis', 50);

  expect(mergeSelections({ phone, watch })).toBe(watch);
});
