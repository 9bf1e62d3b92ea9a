export * from './cards';
export * from './models';
export * from './operations';
