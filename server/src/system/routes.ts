import { z } from 'zod';
import type { Context, ServerModule } from '../context';
import { deleteFailedJobs, scheduleJob } from '../jobs/job';

export function createSystemModule({ pool }: Context): ServerModule {
  return {
    registerRoutes(api) {
      api.get(
        '/health',
        {
          config: { access: 'public' },
          schema: { summary: 'Check that the database answers', response: { 200: z.object({ ok: z.boolean() }) } },
        },
        async () => ({ ok: (await pool.query('select 1')).rowCount === 1 }),
      );
    },
    jobs: [scheduleJob('deleteFailedJobs', '47 3 * * *', () => deleteFailedJobs(pool))],
  };
}
