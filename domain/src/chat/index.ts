export * from './chatCard';
export * from './chatHours';
export * from './describeChatCard';
export * from './models';
export * from './operations';
