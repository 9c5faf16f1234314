import type { ItemInput } from '@/services/items/itemFactory';
import type { Capture } from '@/types/items';
import dayjs, { type ManipulateType } from 'dayjs';

export type CaptureFields = Partial<Pick<Capture, 'source' | 'hint' | 'createdAt' | 'transcript'>>;

interface SampleData {
  textCaptures: (CaptureFields & { text: string })[];
  voiceCaptures: (CaptureFields & { durationMs: number })[];
  items: ItemInput[];
}

export function buildSampleData(now: Date): SampleData {
  const getPastInstant = (amount: number, unit: ManipulateType): string =>
    dayjs(now).subtract(amount, unit).toISOString();
  const getDate = (dayOffset: number): string =>
    dayjs(now).add(dayOffset, 'day').format('YYYY-MM-DD');
  const getInstant = (dayOffset: number, clockTime: string): string =>
    dayjs(`${getDate(dayOffset)}T${clockTime}`).toISOString();

  return {
    textCaptures: [
      {
        text: 'call the dentist tomorrow at 10',
        source: 'notification',
        hint: 'task',
        createdAt: getPastInstant(4, 'minute'),
      },
      { text: 'parked on level 3, bay 16', source: 'widget', createdAt: getPastInstant(2, 'hour') },
      { text: 'buy oat milk and batteries', createdAt: getPastInstant(5, 'hour') },
      {
        text: 'Priya recommended the book Piranesi',
        source: 'share',
        createdAt: getPastInstant(1, 'day'),
      },
    ],
    voiceCaptures: [
      {
        durationMs: 7000,
        source: 'tile',
        transcript: 'ask the landlord about the deposit on Friday',
        createdAt: getPastInstant(35, 'minute'),
      },
      { durationMs: 42_000, source: 'widget', createdAt: getPastInstant(2, 'day') },
    ],
    items: [
      { type: 'task', title: 'Return the library books', dueAt: getDate(-2), tags: ['errands'] },
      { type: 'task', title: 'Pick up the prescription', dueAt: getDate(0), tags: ['health'] },
      { type: 'task', title: 'Put the bins out', dueAt: getInstant(0, '21:30'), tags: ['home'] },
      { type: 'task', title: 'Pay the internet bill', dueAt: getDate(1), tags: ['money'] },
      {
        type: 'task',
        title: 'Take Biscuit to the vet',
        notes: 'Bring the vaccination card.',
        dueAt: getInstant(4, '15:30'),
      },
      {
        type: 'task',
        title: 'Renew my passport',
        steps: [
          { id: 'find-passport', text: 'Find the old passport', done: true },
          { id: 'take-photo', text: 'Take a photo', done: false },
          { id: 'fill-form', text: 'Fill in the form', done: false },
        ],
      },
      { type: 'task', title: 'Book a haircut', doneAt: getPastInstant(1, 'day') },
      { type: 'task', title: 'Cancel the gym trial', deletedAt: getPastInstant(3, 'day') },
      {
        type: 'memory',
        title: 'Spare key',
        body: 'In the blue tin on the top shelf of the shed.',
        tags: ['home'],
        createdAt: getPastInstant(3, 'day'),
      },
      {
        type: 'memory',
        title: 'Present for Mum',
        body: 'She stopped twice to look at the green teapot in the market.',
        tags: ['gifts', 'family'],
        createdAt: getPastInstant(9, 'day'),
      },
      {
        type: 'memory',
        title: 'Story idea',
        body: 'A lighthouse keeper who is afraid of the dark.',
        tags: ['ideas'],
        createdAt: getPastInstant(40, 'day'),
      },
      {
        type: 'memory',
        title: 'Hallway paint',
        body: 'Soft Stone, matt. One tin was enough for two coats.',
        tags: ['home'],
        createdAt: getPastInstant(75, 'day'),
      },
    ],
  };
}
