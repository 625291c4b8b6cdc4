import { useState } from 'react';

import { normalizeLine } from '@/logic/userText';

interface ReportComments {
  /** As typed. */
  comment: string;
  /** The number of players whose comment is not on an image that was shared. */
  unsharedCount: number;
  changeComment: (comment: string) => void;
  markShared: () => void;
}

/** Keeps a separate comment for each player, and returns that of `playerId`. */
export function useReportComments(playerId: string): ReportComments {
  const [commentsById, setCommentsById] = useState<Record<string, string>>({});
  const [sharedCommentsById, setSharedCommentsById] = useState<Record<string, string>>({});
  const comment = commentsById[playerId] ?? '';

  return {
    comment,
    unsharedCount: Object.entries(commentsById).filter(
      ([id, text]) => normalizeLine(text) !== '' && text !== sharedCommentsById[id],
    ).length,
    changeComment: (text) => setCommentsById((comments) => ({ ...comments, [playerId]: text })),
    markShared: () => setSharedCommentsById((comments) => ({ ...comments, [playerId]: comment })),
  };
}
