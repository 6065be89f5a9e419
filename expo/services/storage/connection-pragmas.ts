export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // Overwrites deleted rows, which would otherwise stay readable in free pages.
  'PRAGMA secure_delete = ON',
  // At most 16,000 KiB. Holds ten years' index of random ids, which every chunk of a pull visits.
  'PRAGMA cache_size = -16000',
];
