export * from './fields';
export * from './language';
export * from './searchText';
