export * from './discountCode';
export * from './models';
export * from './operations';
export * from './points';
export * from './tiers';
