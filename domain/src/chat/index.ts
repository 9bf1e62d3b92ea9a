export * from './chatCard';
export * from './models';
export * from './operations';
