/** The fields of a record that the server can read. */
export interface RecordHeader {
  id: string;
  /** The name of the record's table. */
  type: string;
  updatedAt: number;
  deletedAt: number | null;
}

export interface OutgoingRecord extends RecordHeader {
  /** The synced fields as JSON text, or null in a tombstone. */
  payload: string | null;
}

interface DecryptedRecord extends RecordHeader {
  /** Not yet validated. Null in a tombstone. */
  fields: Record<string, unknown> | null;
  ciphertext?: undefined;
}

interface UndecryptableRecord extends RecordHeader {
  fields?: undefined;
  ciphertext: string;
}

export type ReceivedRecord = DecryptedRecord | UndecryptableRecord;
