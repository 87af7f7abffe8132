import type { Device } from './device.js';

const TIMESTAMP_COLUMNS = {
  locations: 'tombstoned_at',
  photos: 'unreferenced_since',
  sessions: 'last_used_at',
};

/** Moves the account's timestamps in `table` back, as if days had passed. */
export async function backdateRows(
  device: Device,
  table: keyof typeof TIMESTAMP_COLUMNS,
  dayCount: number
) {
  const column = TIMESTAMP_COLUMNS[table];
  await device.server.database.query(
    `UPDATE ${table} SET ${column} = ${column} - $2 * interval '1 day'
     WHERE account_id = $1`,
    [device.userId, dayCount]
  );
}

export async function purgeTombstones(device: Device) {
  await backdateRows(device, 'locations', 31);
  await device.server.runPurge();
}
