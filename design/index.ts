export * from './colors';
export * from './dividers';
export * from './metrics';
export * from './shadows';
export * from './theme';
export * from './typography';
