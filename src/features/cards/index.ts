export * from './drawing';
export * from './fit';
export * from './measures';
export * from './passages';
export * from './subject';
