export * from './ads';
export * from './events';
export * from './flags';
export * from './purchases';
export * from './routes';
