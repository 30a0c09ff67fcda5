export * from './methods';
export * from './period';
export * from './prayers';
export * from './ramadan';
export * from './suggestedMethod';
export * from './timesForDay';
export * from './timetable';
