export * from './client.ts';
export * from './clock.ts';
export * from './cluster.ts';
export * from './command.ts';
export * from './databases.ts';
export * from './records.ts';
export * from './server.ts';
