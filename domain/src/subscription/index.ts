export * from './fee';
export * from './models';
export * from './operations';
export * from './terms';
