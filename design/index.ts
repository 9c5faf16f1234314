export * from './colors';
export * from './metrics';
export * from './shadows';
export * from './theme';
export * from './typography';
