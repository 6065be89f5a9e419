import { MAX_RECORD_BYTES } from '@miska/core/contract/limits';
import { type RejectionCode, type SyncRecord, syncRecordSchema } from '@miska/core/contract/sync';

/** A pushed record, valid or rejected. `id` is as the client wrote it. */
export type BatchEntry =
  | { id: string | null; record: SyncRecord; code?: undefined }
  | { id: string | null; record?: undefined; code: RejectionCode };

function isOversized(input: object): boolean {
  try {
    return Buffer.byteLength(JSON.stringify(input)) > MAX_RECORD_BYTES;
  } catch {
    // JSON.stringify overflows the stack on thousands of nesting levels.
    return true;
  }
}

/** A valid record is returned with its text cleaned and its unknown fields removed. */
export function validateRecord(input: { id: string | null }): BatchEntry {
  const { id } = input;
  if (isOversized(input)) {
    return { id, code: 'record_too_large' };
  }
  const { data: record } = syncRecordSchema.safeParse(input);
  if (!record || (record.type === 'profile' && record.profileId !== record.id)) {
    return { id, code: 'invalid_record' };
  }
  return { id, record };
}
