/** The fields of a record that the server can read. */
export interface RecordHeader {
  id: string;
  /** The name of the record's table. */
  type: string;
  updatedAt: number;
  deletedAt: number | null;
}

export interface PlainRecord extends RecordHeader {
  /** The synced fields as JSON text, or null in a tombstone. */
  payload: string | null;
}

export interface UndecryptableRecord extends RecordHeader {
  ciphertext: string;
}

export type ReceivedRecord = PlainRecord | UndecryptableRecord;
