export * from './methods';
export * from './prayers';
export * from './suggestedMethod';
export * from './timesForDay';
export * from './timetable';
