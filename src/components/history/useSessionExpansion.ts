import { useCallback, useState } from 'react';

export interface SessionExpansion {
  /** Holds only the sessions that the user has expanded or collapsed. */
  isExpandedBySessionId: ReadonlyMap<string, boolean>;
  setSessionExpanded: (sessionId: string, isExpanded: boolean) => void;
}

export function useSessionExpansion(): SessionExpansion {
  const [isExpandedBySessionId, setIsExpandedBySessionId] = useState(new Map<string, boolean>());

  const setSessionExpanded = useCallback((sessionId: string, isExpanded: boolean) => {
    setIsExpandedBySessionId((previous) => new Map(previous).set(sessionId, isExpanded));
  }, []);

  return { isExpandedBySessionId, setSessionExpanded };
}
