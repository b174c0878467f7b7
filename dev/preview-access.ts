import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The preview is a page on another port. A phone needs no such leave, so the real server gives none. */
export async function allowPreview(http: FastifyInstance): Promise<void> {
  await http.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Date'],
    maxAge: 7200,
  });
}
