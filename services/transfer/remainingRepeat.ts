import { parseRepeatRule, type RepeatRule } from '@/services/repeats/repeatRule';
import { generateRounds, type RepeatFields } from '@/services/repeats/taskSchedule';

/** The rule of `task` as if it started at `dueAt`: COUNT excludes the earlier rounds. */
export function getRemainingRepeat(task: RepeatFields & { repeatRule: string }): RepeatRule {
  const rule = parseRepeatRule(task.repeatRule);
  if (!rule.count || task.repeatFromDone) return rule;
  return { ...rule, count: [...generateRounds(task, -Infinity)].length };
}
