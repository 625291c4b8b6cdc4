import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSwingStore } from '@/hooks/useStores';
import type { Swing } from '@/logic/models/swing';

/** Saves after a pause in typing, rather than rewriting the swing for each character. */
const AUTOSAVE_DELAY_MS = 600;

interface NoteDraft {
  text: string;
  changeText: (text: string) => void;
  saveDraft: () => void;
}

/** Holds the note being typed. It is saved after a pause, in the background and on unmount. */
export function useNoteDraft(swing: Swing): NoteDraft {
  const { id } = swing;
  const { appLifecycle } = useServices();
  const editSwing = useSwingStore((state) => state.editSwing);
  const [text, setText] = useState(swing.note ?? '');
  const unsavedTextRef = useRef<string | null>(null);

  // Each read yields a new `swing`, whose note another screen may have edited.
  useEffect(() => {
    if (unsavedTextRef.current === null) setText(swing.note ?? '');
  }, [swing]);

  const saveDraft = useCallback(() => {
    const unsavedText = unsavedTextRef.current;
    if (unsavedText === null) return;

    void editSwing(id, { note: unsavedText.trim() || null }).then((isSaved) => {
      if (isSaved && unsavedTextRef.current === unsavedText) unsavedTextRef.current = null;
    });
  }, [editSwing, id]);

  useEffect(() => {
    const autosaveTimer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(autosaveTimer);
  }, [saveDraft, text]);

  useEffect(() => {
    const unsubscribe = appLifecycle.onBackground(saveDraft);
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [appLifecycle, saveDraft]);

  function changeText(newText: string): void {
    unsavedTextRef.current = newText;
    setText(newText);
  }

  return { text, changeText, saveDraft };
}
