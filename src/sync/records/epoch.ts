/** The server was restored from a backup, so it may lack records that it has acknowledged. */
export class EpochChangedError extends Error {
  override readonly name = "EpochChangedError";
}

export function assertSameEpoch(storedEpoch: string | null, receivedEpoch: string): void {
  if (storedEpoch !== null && storedEpoch !== receivedEpoch) {
    throw new EpochChangedError(`receivedEpoch ${receivedEpoch} differs from storedEpoch ${storedEpoch}`);
  }
}
