export * from './apiKeys';
export * from './changes';
export * from './webhooks';
