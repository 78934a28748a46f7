export * from './colors';
export * from './spacing';
export * from './toothShape';
export * from './typography';
