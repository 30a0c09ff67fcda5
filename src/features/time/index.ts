export * from './days';
export * from './wallClock';
export * from './zones';
