import { decodePacket } from '../domain/packet';
import {
  attemptTimeoutMs,
  isPacketOverdue,
  nextLinkStep,
} from '../domain/reconnect';
import { SECOND_MS } from '../domain/time';

/**
 * Keeps one detector's link up, with never more than one attempt under way.
 * Every Bluetooth event reviews the link, because the timer may not fire.
 */
export function createLink({ detector, clock, access, log, listener }) {
  const link = {
    phase: 'closed',
    heardAtMs: null,
    troubleSinceMs: null,
    retryWaitSinceMs: null,
  };
  let detectorId = null;
  let attempt = null;
  let stopTimer = null;

  function startTrouble({ retryWaitSinceMs }) {
    if (detectorId !== null && link.troubleSinceMs === null) {
      link.troubleSinceMs = clock.nowMs();
      link.retryWaitSinceMs = retryWaitSinceMs;
      listener.onTrouble();
    }
  }

  function handleOpen() {
    link.phase = 'open';
    link.retryWaitSinceMs = null;
    link.heardAtMs = clock.nowMs();
    listener.onBegin(link.heardAtMs);
  }

  function handleBytes(bytes) {
    const nowMs = clock.nowMs();
    const { packet, refusal } = decodePacket(bytes);
    if (refusal) {
      log.note(refusal);
      listener.onRefusal();
      review();
      return;
    }
    const isOverdue = isPacketOverdue(link, nowMs);
    listener.onPacket(packet, { nowMs, isOverdue });
    // Only now: if handling it throws, Live must not go on showing an old rate.
    link.heardAtMs = nowMs;
    link.troubleSinceMs = null;
  }

  function handleClose(error) {
    if (error) {
      log.note('link-failed', error);
    }
    link.phase = 'closed';
    startTrouble({ retryWaitSinceMs: null });
    review();
  }

  function open(nowMs) {
    link.phase = 'opening';
    link.retryWaitSinceMs = nowMs;
    attempt = detector.open(detectorId, {
      timeoutMs: attemptTimeoutMs(link, nowMs),
      onOpen: handleOpen,
      onBytes: handleBytes,
      onFirmware: listener.onFirmware,
      onClose: handleClose,
    });
  }

  function close() {
    if (link.phase === 'opening' || link.phase === 'open') {
      link.phase = 'closing';
      attempt.close();
    }
  }

  function release() {
    detectorId = null;
    stopTimer?.();
    close();
  }

  function review() {
    if (detectorId === null) {
      return;
    }
    const nowMs = clock.nowMs();
    switch (nextLinkStep(link, access.state.get().radio === 'on', nowMs)) {
      case 'reportSilence':
        // The link stays open for one more wait: if the clock merely jumped,
        // the next packet ends the trouble.
        startTrouble({ retryWaitSinceMs: nowMs });
        break;
      case 'close':
        close();
        break;
      case 'open':
        open(nowMs);
        break;
      case 'giveUp':
        release();
        listener.onGiveUp();
        break;
    }
  }

  function hold(id) {
    release();
    detectorId = id;
    link.troubleSinceMs = clock.nowMs();
    link.retryWaitSinceMs = null;
    stopTimer = clock.every(SECOND_MS, review);
    review();
  }

  access.state.subscribe(({ radio }) => {
    if (radio !== 'on') {
      close();
    }
    review();
  });

  return { hold, release };
}
