export * from './apiError';
export * from './defineOperation';
export * from './errorCodes';
export * from './operations';
export * from './refusals';
