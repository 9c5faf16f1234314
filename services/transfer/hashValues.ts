/** A non-cryptographic 64-bit hash of the JSON of `values`: two multiply-xorshift lanes. */
export function hashValues(values: readonly unknown[]): string {
  const text = JSON.stringify(values);
  let high = 0x811c9dc5;
  let low = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    high = Math.imul(high ^ codeUnit, 0x85ebca6b);
    high ^= high >>> 13;
    low = Math.imul(low ^ codeUnit, 0xc2b2ae35);
    low ^= low >>> 16;
  }
  return `${(high >>> 0).toString(36)}.${(low >>> 0).toString(36)}`;
}
