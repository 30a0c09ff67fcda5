export * from './hijri';
