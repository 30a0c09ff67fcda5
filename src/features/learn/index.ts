export * from './courses';
export * from './progress';
