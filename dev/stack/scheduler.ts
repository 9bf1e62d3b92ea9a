import { setTimeout } from 'node:timers/promises';
import { runAllJobs } from './controlClient';
import { shutdownSignal } from './processes';

const JOB_INTERVAL_MS = 30_000;

/** Stands in for Cloud Scheduler, which the emulators lack. Each job handles only what is due. */
export async function runScheduler(): Promise<void> {
  while (!shutdownSignal.aborted) {
    await runAllJobs().catch((error: unknown) =>
      console.error('Scheduled job failed:', String(error)),
    );
    await setTimeout(JOB_INTERVAL_MS);
  }
}
