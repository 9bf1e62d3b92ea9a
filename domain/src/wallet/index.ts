export * from './cards';
export * from './models';
export * from './operations';
export * from './rentalCard';
