export * from './collections';
export * from './instants';
