export * from './declination';
export * from './guidance';
export * from './heading';
export * from './kaaba';
