export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}
