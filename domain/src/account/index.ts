export * from './fields';
export * from './models';
export * from './operations';
export * from './phoneNumber';
export * from './user';
