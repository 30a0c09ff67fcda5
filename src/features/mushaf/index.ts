export * from './flowVerse';
export * from './lines';
export * from './outlines';
export * from './pack';
export * from './setPage';
