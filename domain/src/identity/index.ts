export * from './applyDecision';
export * from './decision';
export * from './models';
export * from './operations';
export * from './requirements';
