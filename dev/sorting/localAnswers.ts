import type { SortResult } from '@/types/sorting';

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const TOPIC_PATTERNS: Record<string, RegExp> = {
  bills: /\b(bills?|rent|invoice|tax(es)?|insurance)\b/i,
  health: /\b(doctor|dentist|pills?|prescription|gym)\b/i,
  shopping: /\b(buy|order|groceries|bags)\b/i,
  work: /\b(meeting|report|client|boss|slides)\b/i,
  home: /\b(clean|laundry|kitchen|garden|gate|wifi)\b/i,
  pets: /\b(vet|cat|dog)\b/i,
};

const STEP_TEMPLATES = [
  {
    pattern: /\b(call|phone|ring|book)\b/i,
    steps: ['Find the number', 'Write down what to ask', 'Make the call', 'Note what was agreed'],
  },
  {
    pattern: /\b(pay|bills?|invoice|rent)\b/i,
    steps: ['Find the bill', 'Check the amount', 'Open the banking app', 'Send the payment'],
  },
  {
    pattern: /\b(clean|tidy|declutter)\b/i,
    steps: ['Get a bin bag', 'Set a ten-minute timer', 'Clear one surface', 'Take the bag out'],
  },
];

const DEFAULT_STEPS = [
  'Write down what finished looks like',
  'Gather what you need',
  'Work on it for five minutes',
  'Note what comes next',
];

/** Imitates a model with the offline suggestion engine and a few topic keywords. */
export async function buildLocalSortResult(text: string, nowISO: string): Promise<SortResult> {
  const { analyzeThought } = await import('@/services/suggestions/engine');
  const { type, title, details, due, tags } = analyzeThought(text, {
    now: nowISO.slice(0, LOCAL_TIME_LENGTH),
    isDayFirst: true,
    hasTaskHint: false,
  });
  const topics = Object.entries(TOPIC_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([topic]) => topic);
  return { type, title, body: details, dueAt: due, tags: [...tags, ...topics] };
}

export function buildLocalSteps(title: string): string[] {
  return STEP_TEMPLATES.find(({ pattern }) => pattern.test(title))?.steps ?? DEFAULT_STEPS;
}
