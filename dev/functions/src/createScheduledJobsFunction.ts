import { FUNCTIONS_REGION } from '@corsia/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { Dependencies } from '../../../functions/src/core/context';
import { createServerContext } from '../../../functions/src/core/createServerContext';
import { jobs } from '../../../functions/src/features';

/** The emulator never fires `onSchedule`. GET lists the jobs, and POST with `?name=` runs one. */
export function createScheduledJobsFunction(
  createDependencies: () => Dependencies,
): HttpsFunction {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true },
    async (request, response) => {
      const jobNames = Object.keys(jobs);
      if (request.method === 'GET') {
        response.json(jobNames);
        return;
      }

      const { name } = request.query;
      const job = typeof name === 'string' ? jobs[name] : undefined;
      if (!job) {
        response
          .status(404)
          .send(
            `name must be one of ${jobNames.join(', ')}, received ${JSON.stringify(name)}`,
          );
        return;
      }
      await job.run(createServerContext(createDependencies()));
      response.json(null);
    },
  );
}
