export type SaveStatus = 'untouched' | 'saving' | 'saved' | 'failed' | 'refused';

/**
 * Stores each draft at once, one write at a time. Drafts that arrive during a write give way to the
 * newest. `store` gives false for a draft that it will not take, and rejects if the write fails.
 */
export function createDraftSaver<Draft>(
  store: (draft: Draft) => Promise<boolean>,
  onStatus: (status: SaveStatus) => void,
) {
  let unsaved: { draft: Draft } | null = null;
  let writing: Promise<boolean> | null = null;

  async function writeNewest(): Promise<boolean> {
    let status: SaveStatus = 'saved';
    let tried: typeof unsaved = null;
    while (unsaved && unsaved !== tried) {
      tried = unsaved;
      status = await store(tried.draft).then(
        isTaken => (isTaken ? 'saved' : 'refused'),
        () => 'failed',
      );
    }
    if (status === 'saved') unsaved = null;
    writing = null;
    onStatus(unsaved ? status : 'saved');
    return !unsaved;
  }

  /** Tries again if need be, and gives true once nothing is unsaved. */
  const settle = async (): Promise<boolean> => !unsaved || (writing ??= writeNewest());

  function save(draft: Draft): void {
    if (!unsaved) onStatus('saving');
    unsaved = { draft };
    void settle();
  }

  return {
    settle,
    save,
    /** Drops the draft, so that it cannot bring back what `remove` deletes, unless that fails. */
    async discardWith(remove: () => Promise<boolean>): Promise<boolean> {
      const dropped = unsaved;
      unsaved = null;
      const isRemoved = await remove();
      if (!isRemoved && dropped && !unsaved) save(dropped.draft);
      return isRemoved;
    },
  };
}
