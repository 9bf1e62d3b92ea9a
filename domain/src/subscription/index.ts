export * from './models';
export * from './operations';
