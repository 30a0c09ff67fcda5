/** What `useRecords` and `useContent` give. */
export type Read<T> = { data: T | undefined; isError: boolean; refetch: () => unknown };

/** Several reads as one, for `Loaded`. `data` is what has been made of their results. */
export const joinReads = <T>(reads: Read<unknown>[], data: T | undefined): Read<T> => ({
  data,
  isError: reads.some(read => read.isError),
  refetch: () => Promise.all(reads.map(read => read.refetch())),
});
