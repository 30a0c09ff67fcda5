import { useEffect, useRef, useState } from 'react';
import { onAppStateChange } from '../services/appState';
import type { RecordWriter } from '../services/database/records';
import { createDraftSaver, type SaveStatus } from '../utils/draftSaver';
import { useLeaveQuestion } from './useLeaveQuestion';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

type Editor<Draft> = {
  /** Read once. Give the editor a `key` to start it on another record. */
  initial: Draft;
  /** Writes the whole draft, under an id that stays the same. */
  store: (records: RecordWriter, draft: Draft) => Promise<unknown>;
  /** A draft that fails this stays on screen unwritten. The editor says why, beside the field. */
  accepts?: (draft: Draft) => boolean;
};

/**
 * An editor's draft, stored at every change so that killing the app loses nothing. Leaving waits for
 * the last write, and asks first if the draft could not be stored. Show `SaveState` beside it.
 */
export function useAutosave<Draft extends object>(editor: Editor<Draft>) {
  const { database } = useServices();
  const { t } = useLocale();
  const [draft, setDraft] = useState(editor.initial);
  const [status, setStatus] = useState<SaveStatus>('untouched');
  const newest = useRef({ editor, draft });
  useEffect(() => {
    newest.current.editor = editor;
  });

  const [saver] = useState(() =>
    createDraftSaver(async (unsaved: Draft) => {
      const { store, accepts } = newest.current.editor;
      if (accepts?.(unsaved) === false) return false;
      await database.write(records => store(records, unsaved));
      return true;
    }, setStatus),
  );

  // The user may have left to free some space, or be about to close the app.
  useEffect(() => onAppStateChange(saver.settle), [saver]);

  const question = {
    title: t('reflections.autosave.leaveTitle'),
    message: t('reflections.autosave.leaveMessage'),
    action: t('reflections.autosave.leave'),
  };
  useLeaveQuestion(status !== 'untouched' && status !== 'saved', question, saver.settle);

  return {
    draft,
    status,
    change(changes: Partial<Draft>): void {
      newest.current.draft = { ...newest.current.draft, ...changes };
      setDraft(newest.current.draft);
      saver.save(newest.current.draft);
    },
    retry: saver.settle,
    discardWith: saver.discardWith,
  };
}
