import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './db/health-cache/schema.ts',
  out: './db/health-cache/migrations',
});
