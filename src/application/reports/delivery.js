import { canSendReports } from '../../domain/profile';
import { failureForStatus } from '../../domain/retry';
import { SECOND_MS } from '../../domain/time';

const TIMEOUT_MS = 20 * SECOND_MS;

/** Returns `deliver(db, job)`, which makes one attempt and gives its failure or null. */
export function createDelivery({
  http,
  assets,
  clock,
  profile,
  settings,
  placesFor,
  log,
}) {
  async function build(db, job, identity) {
    // Loaded on first use, so that a launch pays nothing for the PDF code.
    const { buildReportBody } = await import('./reportBody');
    return buildReportBody({
      db,
      job,
      identity,
      allowanceMSv: settings.state.get().annualAllowanceMSv,
      zone: clock.zone(),
      placesFor: readings => placesFor(identity, readings),
      readFont: assets.readReportFont,
    });
  }

  async function post({ identity, secret, installId }, body) {
    // Android's timeout needs no timer; on iOS it only limits idle time.
    const controller = new AbortController();
    const cancelTimer = clock.after(TIMEOUT_MS, () => controller.abort());
    try {
      const { status } = await http.post(
        `${identity.relayAddress}/reports`,
        body,
        {
          headers: {
            Authorization: `Bearer ${secret}`,
            'X-Install-Id': installId,
          },
          timeout: TIMEOUT_MS,
          signal: controller.signal,
          validateStatus: () => true,
        },
      );
      return failureForStatus(status);
    } catch (error) {
      log.note('relay-unreachable', error);
      return { reason: 'unreachable' };
    } finally {
      cancelTimer();
    }
  }

  async function deliver(db, job) {
    const { identity } = profile.state.get();
    if (!canSendReports(identity)) {
      return { reason: 'notSetUp' };
    }
    const body = await build(db, job, identity).catch(error =>
      log.note('report-build-failed', error),
    );
    if (!body) {
      return { reason: 'notBuilt' };
    }
    const sender = await profile
      .readSender()
      .catch(error => log.note('secrets-failed', error));
    if (!sender?.secret) {
      return { reason: 'noSecret' };
    }
    // The recipient or the consent may have changed while the report was built.
    return sender.identity === identity ? post(sender, body) : deliver(db, job);
  }

  return deliver;
}
