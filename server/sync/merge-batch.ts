import type { PushResult, RecordType, SyncRecord } from '@miska/core/contract/sync';

import type { BatchEntry } from './validate-record';

/** What the conflict rules need to know of a record. */
export interface RecordVersion {
  id: string;
  type: RecordType;
  profileId: string;
  updatedAtMs: number;
  isDeleted: boolean;
  hasMoved: boolean;
}

export interface RecordWrite extends RecordVersion {
  body: SyncRecord;
}

type Outcome = Omit<PushResult, 'id'>;

interface MergeState {
  /** The stored versions, updated with the writes of the batch so far. */
  versionsById: Map<string, RecordVersion>;
  writesById: Map<string, RecordWrite>;
  /** The records that a phone holds under another profile until it pulls the winning version. */
  supersededMoveIds: string[];
  maxProfileCount: number;
}

interface MergeResult extends Pick<MergeState, 'supersededMoveIds'> {
  results: PushResult[];
  writes: RecordWrite[];
}

const ACCEPTED: Outcome = { status: 'accepted' };
const SUPERSEDED: Outcome = { status: 'superseded' };

function isNewer(record: SyncRecord, version: RecordVersion): boolean {
  return Date.parse(record.updatedAt) > version.updatedAtMs;
}

function addWrite(state: MergeState, record: SyncRecord): void {
  const { id, type, profileId } = record;
  const previous = state.versionsById.get(id);
  const write: RecordWrite = {
    id,
    type,
    profileId,
    updatedAtMs: Date.parse(record.updatedAt),
    isDeleted: record.data === null,
    hasMoved: previous !== undefined && (previous.hasMoved || previous.profileId !== profileId),
    body: record,
  };
  state.versionsById.set(id, write);
  state.writesById.set(id, write);
}

function writeIfNewer(state: MergeState, record: SyncRecord): Outcome {
  const current = state.versionsById.get(record.id);
  if (current && !isNewer(record, current)) {
    if (record.profileId !== current.profileId) {
      state.supersededMoveIds.push(record.id);
    }
    return SUPERSEDED;
  }
  addWrite(state, record);
  return ACCEPTED;
}

function countLiveProfiles({ versionsById }: MergeState): number {
  const versions = [...versionsById.values()];
  return versions.filter(({ type, isDeleted }) => type === 'profile' && !isDeleted).length;
}

/** A profile's deletion is final, whatever `updatedAt` says. */
function mergeProfile(state: MergeState, profile: SyncRecord): Outcome {
  const current = state.versionsById.get(profile.id);
  const isTombstone = profile.data === null;
  if (current?.isDeleted) {
    return isTombstone ? writeIfNewer(state, profile) : SUPERSEDED;
  }
  if (isTombstone) {
    addWrite(state, profile);
    return ACCEPTED;
  }
  if (!current && countLiveProfiles(state) >= state.maxProfileCount) {
    return { status: 'rejected', code: 'profile_limit' };
  }
  return writeIfNewer(state, profile);
}

function mergeProfileContent(state: MergeState, record: SyncRecord): Outcome {
  const profile = state.versionsById.get(record.profileId);
  if (profile?.type !== 'profile') {
    return { status: 'rejected', code: 'unknown_profile' };
  }
  if (!profile.isDeleted) {
    return writeIfNewer(state, record);
  }
  // A record that was moved to a deleted profile is erased on the phone that moved it. The other
  // phones hold it under its former profile, so they need a tombstone.
  const current = state.versionsById.get(record.id);
  if (current && isNewer(record, current)) {
    addWrite(state, { ...record, profileId: current.profileId, data: null });
  }
  return SUPERSEDED;
}

function mergeRecord(state: MergeState, record: SyncRecord): Outcome {
  const current = state.versionsById.get(record.id);
  if (current && current.type !== record.type) {
    return { status: 'rejected', code: 'invalid_record' };
  }
  return record.type === 'profile'
    ? mergeProfile(state, record)
    : mergeProfileContent(state, record);
}

/** Deleted profiles make room for new ones, and a profile precedes its content. */
function getMergeOrder({ record }: BatchEntry): number {
  if (record?.type !== 'profile') {
    return 2;
  }
  return record.data === null ? 0 : 1;
}

/**
 * Applies the conflict rules. Returns the results in batch order, and at most one write for an id.
 * `storedVersions` must hold every profile of the account and every record with an id of the batch.
 */
export function mergeBatch(
  batch: readonly BatchEntry[],
  storedVersions: readonly RecordVersion[],
  maxProfileCount: number,
): MergeResult {
  const state: MergeState = {
    versionsById: new Map(storedVersions.map((version) => [version.id, version])),
    writesById: new Map(),
    supersededMoveIds: [],
    maxProfileCount,
  };
  const indexedEntries = [...batch.entries()];
  indexedEntries.sort(([, first], [, second]) => getMergeOrder(first) - getMergeOrder(second));

  const results: PushResult[] = [];
  for (const [index, { id, record, code }] of indexedEntries) {
    const outcome: Outcome = record ? mergeRecord(state, record) : { status: 'rejected', code };
    results[index] = { id, ...outcome };
  }
  return {
    results,
    writes: [...state.writesById.values()],
    supersededMoveIds: state.supersededMoveIds,
  };
}
