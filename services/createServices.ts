import type { Platform } from '@/types/platform';
import type { Worker } from '@/types/worker';
import { combineSubscriptions } from '@/utils/emitter';

import { createAiService, type AiService } from './ai/ai.service';
import { createBackupService, type BackupService } from './backup/backup.service';
import { type CaptureService, createCaptureService } from './captures/capture.service';
import { createDraftService, type DraftService } from './captures/draft.service';
import { createIntakeService, type IntakeService } from './captures/intake.service';
import { type CoreServices, createCoreServices } from './coreServices';
import { runPendingVacuum } from './database/vacuum';
import { createDuplicateService, type DuplicateService } from './duplicates/duplicate.service';
import { type ConversionService, createConversionService } from './items/conversion.service';
import { createMemoryService, type MemoryService } from './memories/memory.service';
import {
  createMemoryReturnService,
  type MemoryReturnService,
} from './memories/memoryReturn.service';
import { createAudioAdoptionWorker } from './outbox/audioAdoption.worker';
import { createOutboxWorker, type OutboxWorker } from './outbox/outbox.worker';
import { createParkingService, type ParkingService } from './parking/parking.service';
import { createShadeWorker } from './quickAccess/shade.worker';
import { createRecordingService, type RecordingService } from './recording/recording.service';
import { createRelatedService, type RelatedService } from './related/related.service';
import {
  type BlockedReminderService,
  createBlockedReminderService,
} from './reminders/blockedReminder.service';
import { createCaptureNoticeWorker } from './reminders/captureNotice.worker';
import { createDueCaptureService, type DueCaptureService } from './reminders/dueCapture.service';
import { createReminderService, type ReminderService } from './reminders/reminder.service';
import { createReindexWorker } from './search/reindex.worker';
import { createSearchService, type SearchService } from './search/search.service';
import { createSearchCompactionWorker } from './search/search.worker';
import { createReviewService, type ReviewService } from './sorting/review.service';
import { createSortWorker } from './sorting/sort.worker';
import { createSortingService, type SortingService } from './sorting/sorting.service';
import { createSuggestionService, type SuggestionService } from './suggestions/suggestion.service';
import { createTagService, type TagService } from './tags/tag.service';
import { createTaskService, type TaskService } from './tasks/task.service';
import {
  createTranscriptionService,
  type TranscriptionService,
} from './transcription/transcription.service';
import { createTransferService, type TransferService } from './transfer/transfer.service';
import { createTrashService, type TrashService } from './trash/trash.service';
import { createTrashWorker } from './trash/trash.worker';
import { createTriageService, type TriageService } from './triage/triage.service';

export interface Services extends CoreServices {
  intake: IntakeService;
  drafts: DraftService;
  captures: CaptureService;
  tasks: TaskService;
  memories: MemoryService;
  conversion: ConversionService;
  tags: TagService;
  trash: TrashService;
  search: SearchService;
  suggestions: SuggestionService;
  recording: RecordingService;
  duplicates: DuplicateService;
  triage: TriageService;
  memoryReturns: MemoryReturnService;
  related: RelatedService;
  ai: AiService;
  sorting: SortingService;
  review: ReviewService;
  parking: ParkingService;
  reminders: ReminderService;
  blockedReminders: BlockedReminderService;
  dueCaptures: DueCaptureService;
  outbox: OutboxWorker;
  transcription: TranscriptionService;
  backup: BackupService;
  transfer: TransferService;
  /**
   * Runs every worker once, in order, and never rejects. The app calls it after its first screen
   * has rendered; headless tasks await it.
   */
  processPendingWork(): Promise<void>;
  /** `processPendingWork`, then the maintenance that is too slow for other times. Never rejects. */
  runPeriodicTask(): Promise<void>;
  /** Unsubscribes the workers and closes the database. A running job ends at its next query. */
  dispose(): Promise<void>;
}

/** The composition root. Screens and headless tasks of one process share one instance. */
export async function createServices(platform: Platform): Promise<Services> {
  const core = await createCoreServices(platform);
  const { crashLog, database } = core;

  const intake = createIntakeService(core);
  const drafts = createDraftService(core, intake);
  const captures = createCaptureService(core);
  const tasks = createTaskService(core);
  const trash = createTrashService(core);
  const search = createSearchService(core);
  const searchCompactionWorker = createSearchCompactionWorker(core);
  const suggestions = createSuggestionService(core, captures);
  const memories = createMemoryService(core, suggestions);
  const recording = createRecordingService(core, intake, platform.recorder);
  const duplicates = createDuplicateService(core, suggestions);
  const triage = createTriageService(core);
  const memoryReturns = createMemoryReturnService(core);
  const related = createRelatedService(core);
  const ai = createAiService(core, platform.createAiClient);
  const sortWorker = createSortWorker(core, ai, suggestions);
  const sorting = createSortingService(core, sortWorker);
  const review = createReviewService(core, suggestions);
  const reminders = createReminderService(core, suggestions);
  const outbox = createOutboxWorker(core, intake);
  const transcription = createTranscriptionService(core);
  const parking = createParkingService(core, reminders);
  const backup = createBackupService(core);
  await backup.finishInterruptedRestore();
  const transfer = createTransferService(core, reminders);

  const workers: Worker[] = [
    outbox,
    reminders,
    createShadeWorker(core),
    createTrashWorker(core, trash),
    createAudioAdoptionWorker(core, intake, outbox),
    transcription,
    createCaptureNoticeWorker(core, reminders, transcription),
    sortWorker,
    createReindexWorker(core, searchCompactionWorker),
    searchCompactionWorker,
    backup,
    transfer,
  ];
  const unsubscribeWorkers = combineSubscriptions(
    workers.map((worker) => worker.subscribeToEvents()),
  );

  async function processPendingWork(): Promise<void> {
    for (const worker of workers) {
      await worker.processPendingWork().catch((error) => crashLog.reportError('worker', error));
    }
  }

  // On a full disk the drafts stay stored and the app must still open.
  await drafts.recoverDrafts().catch((error) => crashLog.reportError('drafts.recover', error));

  return {
    ...core,
    intake,
    drafts,
    captures,
    tasks,
    memories,
    conversion: createConversionService(core),
    tags: createTagService(core),
    trash,
    search,
    suggestions,
    recording,
    duplicates,
    triage,
    memoryReturns,
    related,
    ai,
    sorting,
    review,
    parking,
    reminders,
    blockedReminders: createBlockedReminderService(core, reminders),
    dueCaptures: createDueCaptureService(core, suggestions, reminders),
    outbox,
    transcription,
    backup,
    transfer,
    processPendingWork,
    async runPeriodicTask() {
      await processPendingWork();
      await runPendingVacuum(core).catch((error) => crashLog.reportError('database.vacuum', error));
    },
    async dispose() {
      unsubscribeWorkers();
      await database.close();
    },
  };
}
