/** Runs jobs one at a time, in the order given. A failed job does not stop the later ones. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Loads once for each owner. A failure is not remembered, so the next call tries again. */
export function loadedOnce<Owner extends object, T>(load: (owner: Owner) => Promise<T>) {
  const loads = new WeakMap<Owner, Promise<T>>();
  return (owner: Owner): Promise<T> => {
    let loading = loads.get(owner);
    if (!loading) {
      loading = load(owner);
      loads.set(owner, loading);
      loading.catch(() => loads.delete(owner));
    }
    return loading;
  };
}

/** A hidden tab draws no frames. */
const LONGEST_FRAME_MS = 250;

/** Does some work once, when the next frame has been drawn. */
export function afterFrame(work: () => void): void {
  const frame = requestAnimationFrame(() => {
    clearTimeout(limit);
    setTimeout(work);
  });
  const limit = setTimeout(() => {
    cancelAnimationFrame(frame);
    work();
  }, LONGEST_FRAME_MS);
}
