export * from './DialogProvider';
export * from './SheetHeading';
