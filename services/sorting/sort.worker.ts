import { isSortable } from '@/services/captures/captureConversion';
import type { CoreServices } from '@/services/coreServices';
import type { DatabaseEvent } from '@/services/database/database';
import type { SettingsChange } from '@/services/settings/settings.service';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture, ItemChange } from '@/types/items';
import type { Sorter } from '@/types/sorting';
import type { Unsubscribe } from '@/types/system';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions, createEmitter } from '@/utils/emitter';
import { getCaptureText } from '@/utils/items';
import { addForegroundListener } from '@/utils/lifecycle';

import { createProposalRequester } from './aiProposal';
import { runSortJob } from './sortJob';
import { clearQueuePause, getQueueResumeAtMs, hasSortWork } from './sortQueue.repository';
import {
  cancelAllSortJobs,
  cancelAutomaticSortJobs,
  claimQueuedCaptures,
  enqueueCaptures,
  releaseOrphanedCaptures,
} from './sortTransitions';

export const MAX_CONCURRENT_SORT_COUNT = 3;

export interface SortWorker extends Worker {
  /** Fires with the capture's id after its proposal is stored. A backlog fires only at its end. */
  addProposalListener(listener: (captureId: string) => void): Unsubscribe;
}

/** Only a capture made while auto-sort is on is sent. A recording's job waits for its transcript. */
function isAutoSortTrigger({ previous, current }: ItemChange): boolean {
  return !previous && current?.type === 'capture' && current.source !== 'import';
}

function isFirstTranscript({ previous, current }: ItemChange): boolean {
  if (previous?.type !== 'capture' || current?.type !== 'capture') return false;
  return getCaptureText(previous) === '' && getCaptureText(current) !== '';
}

/** Undo can bring a capture back with its job, or as `processing` without a request. */
function isReturnToInbox({ previous, current }: ItemChange): boolean {
  if (previous?.type !== 'capture' || current?.type !== 'capture') return false;
  return !isSortable(previous) && isSortable(current);
}

export function createSortWorker(
  core: CoreServices,
  sorter: Sorter,
  suggestions: SuggestionService,
): SortWorker {
  const { database, settings, crashLog } = core;
  const { clock, network, lifecycle } = core.platform;
  const requestProposal = createProposalRequester(core, sorter, suggestions);
  const proposalEmitter = createEmitter<string>();
  const runningJobs = new Map<string, Promise<void>>();
  const autoSortCaptureIds: string[] = [];
  let cancelResumeTimer: Unsubscribe | undefined;

  async function runJob(capture: Capture): Promise<void> {
    try {
      const isLastProposal = await runSortJob(core, requestProposal, capture);
      if (isLastProposal) proposalEmitter.emitEvent(capture.id);
    } finally {
      runningJobs.delete(capture.id);
    }
  }

  async function claimCaptures(): Promise<Capture[]> {
    const { isOnline } = await network.getState();
    return database.runTransaction(async (transaction) => {
      await enqueueCaptures(transaction, autoSortCaptureIds.splice(0), 'automatic');
      await releaseOrphanedCaptures(transaction, (captureId) => runningJobs.has(captureId));
      if (!settings.getSettings().autoSort) await cancelAutomaticSortJobs(transaction);
      const pauseMs = (await getQueueResumeAtMs(transaction)) - clock.getNow().getTime();
      cancelResumeTimer?.();
      if (pauseMs > 0) cancelResumeTimer = clock.startTimer(startProcessing, pauseMs);
      if (pauseMs > 0 || !isOnline) return [];
      return claimQueuedCaptures(transaction, MAX_CONCURRENT_SORT_COUNT - runningJobs.size);
    });
  }

  const startQueuedJobs = coalesceCalls(async () => {
    if (autoSortCaptureIds.length === 0 && !(await database.runRead(hasSortWork))) return;
    if (settings.getSettings().aiEnabled) {
      for (const capture of await claimCaptures()) runningJobs.set(capture.id, runJob(capture));
    } else {
      autoSortCaptureIds.length = 0;
      await database.runTransaction(cancelAllSortJobs);
    }
  });

  /** Jobs that wait for a connection, a transcript or the end of a pause stay queued. */
  async function processPendingWork(): Promise<void> {
    await startQueuedJobs();
    while (runningJobs.size > 0) {
      await Promise.race(runningJobs.values());
      await startQueuedJobs();
    }
  }

  function startProcessing(): void {
    crashLog.runInBackground('sort.process', processPendingWork);
  }

  function handleDatabaseChange({ itemChanges, isReplaced, isImport }: DatabaseEvent): void {
    const { aiEnabled, autoSort } = settings.getSettings();
    const triggers =
      aiEnabled && autoSort && !isImport ? itemChanges.filter(isAutoSortTrigger) : [];
    autoSortCaptureIds.push(...triggers.flatMap(({ current }) => current?.id ?? []));
    const canResumeJob = itemChanges.some(isFirstTranscript) || itemChanges.some(isReturnToInbox);
    if (isReplaced || triggers.length > 0 || canResumeJob) startProcessing();
  }

  function handleSettingsChange({ previous, current }: SettingsChange): void {
    if (previous.aiEnabled !== current.aiEnabled || previous.autoSort !== current.autoSort) {
      startProcessing();
    }
    if (previous.aiBaseUrl === current.aiBaseUrl && previous.aiModel === current.aiModel) return;
    // A Retry-After applies only to the server and model that sent it.
    crashLog.runInBackground('sort.resume', async () => {
      await database.runTransaction(clearQueuePause, { isSilent: true });
      await processPendingWork();
    });
  }

  return {
    processPendingWork,
    addProposalListener: proposalEmitter.addListener,
    subscribeToEvents: () =>
      combineSubscriptions([
        database.addChangeListener(handleDatabaseChange),
        settings.addChangeListener(handleSettingsChange),
        network.addChangeListener(({ isOnline }) => {
          if (isOnline) startProcessing();
        }),
        addForegroundListener(lifecycle, startProcessing),
        () => cancelResumeTimer?.(),
      ]),
  };
}
