import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { CaptureInput } from '@/services/captures/captureInput';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { ItemInput } from '@/services/items/itemFactory';
import { insertItems } from '@/services/items/itemWrite.repository';
import type { LoadServices } from '@/services/servicesLoader';
import type { Capture, Item, Memory, Task } from '@/types/items';

import { generateAudioLevels, generateWavBytes } from './generatedAudio';
import { buildSampleData, type CaptureFields } from './sampleData';
import type { BrowserPlatform } from '../platform/createBrowserPlatform';

/** Stores items through the real services, for the panel's sample data and for browser tests. */
export interface Seeder {
  addTextCapture(text: string, fields?: CaptureFields): Promise<Capture>;
  /** The audio is a generated tone that plays. */
  addVoiceCapture(durationMs?: number, fields?: CaptureFields): Promise<Capture>;
  addTask(title: string, fields?: Partial<Task>): Promise<Task>;
  addMemory(title: string, fields?: Partial<Memory>): Promise<Memory>;
  /** Stores all of them in one transaction. */
  addItems(inputs: ItemInput[]): Promise<void>;
  addSampleData(): Promise<void>;
}

export function createSeeder(platform: BrowserPlatform, loadServices: LoadServices): Seeder {
  async function saveCapture(input: CaptureInput, fields: CaptureFields): Promise<Capture> {
    const { captures, intake } = await loadServices();
    const now = getCaptureTime(platform.clock);
    const { createdAt = now.createdAt, transcript, ...inputFields } = fields;
    const id = input.id ?? platform.generateId();
    await intake.saveCapture({ ...input, ...inputFields, id, time: { ...now, createdAt } });
    if (transcript) await captures.editCaptureText(id, transcript);
    const capture = await captures.getCapture(id);
    if (!capture) throw new Error(`Intake discarded capture ${id}`);
    return capture;
  }

  async function storeItems(items: Item[]): Promise<void> {
    const { database } = await loadServices();
    await database.runTransaction((transaction) => insertItems(transaction, items));
  }

  const seeder: Seeder = {
    addTextCapture: (text, fields = {}) =>
      saveCapture({ kind: 'text', source: 'app', text }, fields),

    async addVoiceCapture(durationMs = 42_000, fields = {}) {
      const id = platform.generateId();
      const audioPath = `${id}.wav`;
      const audio = new Blob([generateWavBytes(durationMs)]);
      const audioLevels = generateAudioLevels(durationMs);
      await platform.files.writeBlob(getAudioFilePath(audioPath), audio);
      return saveCapture(
        { kind: 'voice', source: 'app', id, audioPath, durationMs, audioLevels },
        fields,
      );
    },

    async addTask(title, fields) {
      const { itemFactory } = await loadServices();
      const task = itemFactory.buildTask({ ...fields, type: 'task', title });
      await storeItems([task]);
      return task;
    },

    async addMemory(title, fields) {
      const { itemFactory } = await loadServices();
      const memories = itemFactory.buildMemories({ ...fields, type: 'memory', title });
      await storeItems(memories);
      return memories[0];
    },

    async addItems(inputs) {
      const { itemFactory } = await loadServices();
      await storeItems(inputs.flatMap(itemFactory.buildItems));
    },

    async addSampleData() {
      const { textCaptures, voiceCaptures, items } = buildSampleData(platform.clock.getNow());
      await seeder.addItems(items);
      for (const { text, ...fields } of textCaptures) await seeder.addTextCapture(text, fields);
      for (const { durationMs, ...fields } of voiceCaptures) {
        await seeder.addVoiceCapture(durationMs, fields);
      }
    },
  };
  return seeder;
}
