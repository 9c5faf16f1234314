/** "1 item", "2 items". Pass `pluralNoun` when it is not `noun` plus "s". */
export function formatQuantity(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`;
}
