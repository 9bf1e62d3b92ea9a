export * from './format';
export * from './priceLine';
