export * from './availability';
export * from './openHours';
export * from './operations';
export * from './pricing';
export * from './search';
