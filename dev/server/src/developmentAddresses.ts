import path from 'node:path';

export const repositoryDirectory = path.resolve(import.meta.dirname, '../../..');
export const apiPort = process.env.PORT || '4000';
export const appPort = process.env.APP_PORT || '8081';
