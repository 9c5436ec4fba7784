import { BackupFailure } from '../../services/server/failures.js';
import { createServerJobs } from './serverJobs.js';

/** Backup now and Restore. Each resolves to an Outcome, or rejects having changed no song. */
export function createServerSlice(services, stores, set, get) {
  const jobs = createServerJobs(services, stores);
  let running = null;

  async function run(work) {
    const { session } = get();
    const { signal } = (running = new AbortController());
    const report = (step, fraction, values) => set({ progress: { step, fraction, values } });

    async function explain(failure) {
      if (signal.aborted) return new BackupFailure('cancelled');
      await get().noticeRefusal(failure);
      return failure;
    }

    // A phone that goes to sleep drops its connections.
    const letSleep = services.keepAwake.hold('backup');
    try {
      report('connecting', 0.05);
      const outcome = await work({ session, signal, report });
      return { ...outcome, failure: outcome.failure && (await explain(outcome.failure)) };
    } catch (failure) {
      throw await explain(failure);
    } finally {
      letSleep();
    }
  }

  return {
    /** How far the latest job got: `{step, fraction, values}`. */
    progress: { step: 'connecting', fraction: 0 },
    backUp: () => run(jobs.backUp),
    restore: () => run(jobs.restore),
    cancel: () => running?.abort(),
  };
}
