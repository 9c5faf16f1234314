/** A dated task, an undated task and a memory. */
export const RAMBLE = 'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417';
