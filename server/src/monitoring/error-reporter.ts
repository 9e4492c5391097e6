import { anonymousEvent } from '@fleet/core/monitoring/anonymous-event';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

export interface Circumstances {
  /** The route or the job, never an address or anything else that a host wrote. */
  during: string;
  accountId?: string;
  requestId?: string;
}

/** Tells the operator of an error that nobody expected. */
export type ErrorReporter = (error: unknown, circumstances: Circumstances) => void;

/** Reports to the log, and with a DSN to Sentry, which then also hears of a crash of the process. */
export async function createErrorReporter({ SENTRY_DSN }: Settings, log: Logger): Promise<ErrorReporter> {
  const sentry = SENTRY_DSN ? await import('@sentry/node') : undefined;
  // The default integrations would collect requests, queries and breadcrumbs.
  sentry?.initWithoutDefaultIntegrations({
    dsn: SENTRY_DSN,
    integrations: [sentry.onUncaughtExceptionIntegration(), sentry.onUnhandledRejectionIntegration({ mode: 'strict' })],
    beforeSend: anonymousEvent,
    sendClientReports: false,
  });
  return (err, circumstances) => {
    log.error({ err, ...circumstances }, 'unexpected error');
    sentry?.captureException(err, { tags: { ...circumstances, code: (err as NodeJS.ErrnoException | null)?.code } });
  };
}
