export * from './DialogProvider';
