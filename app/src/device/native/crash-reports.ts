import { anonymousEvent } from '@fleet/core/monitoring/anonymous-event';
import { captureException, init, setTag } from '@sentry/react-native';
import { sentryDsn } from '../../../app.json';
import type { CrashReports } from '../crash-reports';

// Until `init`, Sentry's other functions send nothing.
if (sentryDsn) {
  init({
    dsn: sentryDsn,
    beforeSend: anonymousEvent,
    enableCaptureFailedRequests: true,
    maxBreadcrumbs: 0,
    // The native SDKs would send these by themselves, past `beforeSend` and with an id for the phone.
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
}

export const crashReports: CrashReports = {
  report: (error) => captureException(error),
  setAccount: (accountId) => setTag('accountId', accountId),
};
