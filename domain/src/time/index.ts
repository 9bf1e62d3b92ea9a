export * from './clock';
export * from './romeTime';
export * from './units';
