import corsPlugin from '@fastify/cors';
import type { HttpServer } from '@miska/server/http/http-server';

/** Loopback and the private IPv4 ranges, on any port. */
const PREVIEW_ORIGINS = [
  /^http:\/\/(localhost|\[::1\])(:\d+)?$/,
  /^http:\/\/(127|10)(\.\d+){3}(:\d+)?$/,
  /^http:\/\/(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}(:\d+)?$/,
];

/** Lets the browser preview call `server`. A phone sends no `Origin` and needs no CORS. */
export async function allowPreviewOrigins(server: HttpServer): Promise<void> {
  await server.register(corsPlugin, {
    origin: PREVIEW_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
}
