/** For the connection that reads the pack, which nothing writes. */
export const PACK_SETTINGS = [
  // Otherwise each statement takes a lock and looks for a journal.
  'PRAGMA locking_mode = EXCLUSIVE',
  // Pages are read in place, where the system may drop them, rather than copied into a cache.
  'PRAGMA mmap_size = 268435456',
];
