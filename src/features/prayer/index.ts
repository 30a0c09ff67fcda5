export * from './prayers';
