import type { SyncRecord } from '@miska/core/contract/sync';

/** A write on any phone. `label` is unique to the write, and `null` for a deletion. */
export interface Version {
  id: string;
  profileId: string;
  updatedAtMs: number;
  label: number | null;
}

/** Reads the label back from the field in which an edit has stored it. */
export function getLabel(record: SyncRecord): number {
  switch (record.type) {
    case 'profile':
      return Number(record.data?.name);
    case 'goal':
      return Number(record.data?.steps);
    case 'meal':
      return Number(record.data?.inputText);
    case 'waterEntry':
      return Number(record.data?.ml);
    case 'measurement':
      throw new Error('No simulated edit writes a measurement');
  }
}

/**
 * Returns the labels that record `id` may end with, whatever the order of the requests: that of its
 * latest version, or of any of them on a tie. `null` means deleted, by itself or with its profile.
 */
export function listExpectedLabels(history: Version[], id: string): (number | null)[] {
  const deletedProfileIds = history
    .filter((version) => version.id === version.profileId && version.label === null)
    .map((version) => version.id);
  const versions = history.filter((version) => version.id === id);
  const latestMs = Math.max(...versions.map((version) => version.updatedAtMs));
  return versions
    .filter((version) => version.updatedAtMs === latestMs)
    .map((version) => (deletedProfileIds.includes(version.profileId) ? null : version.label));
}
