export * from './citations';
export * from './texts';
