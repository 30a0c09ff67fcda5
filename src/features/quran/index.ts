export * from './divisions';
export * from './editions';
export * from './surahs';
export * from './words';
