// fflate's CRC-32 reads one byte per step, which takes four times as long without a JIT.

const POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;

function advanceRegister(initialValue: number, bitCount: number): number {
  let register = initialValue;
  for (let bit = 0; bit < bitCount; bit++) {
    register = (register >>> 1) ^ (register & 1 ? POLYNOMIAL : 0);
  }
  return register;
}

/** `advanceRegister(value, bitCount)` for every 16-bit value. */
function buildTable(bitCount: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let highBit = 1; highBit < table.length; highBit *= 2) {
    const entry = advanceRegister(highBit, bitCount);
    // A CRC is linear: the entry of `a ^ b` is the XOR of the entries of `a` and `b`.
    for (let lowBits = 0; lowBits < highBit; lowBits++) {
      table[highBit ^ lowBits] = entry ^ table[lowBits]!;
    }
  }
  return table;
}

const LOW_HALF_TABLE = buildTable(32);
const HIGH_HALF_TABLE = buildTable(16);

/** Extends `crc`, the unsigned CRC-32 of the preceding bytes or 0 at the start, over `bytes`. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  const aligned = bytes.byteOffset % BYTES_PER_WORD === 0 ? bytes : new Uint8Array(bytes);
  // Every Android ABI is little-endian.
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);

  let register = ~crc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index]!;
    register = LOW_HALF_TABLE[register & 0xffff]! ^ HIGH_HALF_TABLE[register >>> 16]!;
  }
  for (const byte of bytes.subarray(wordCount * BYTES_PER_WORD)) {
    register = advanceRegister(register ^ byte, 8);
  }
  return ~register >>> 0;
}
