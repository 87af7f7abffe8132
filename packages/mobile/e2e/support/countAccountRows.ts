import pg from 'pg';

export async function countAccountRows(accountId: string) {
  const client = new pg.Client(process.env.E2E_DATABASE_URL);
  await client.connect();
  try {
    const { rows } = await client.query(
      `SELECT
        (SELECT count(*)::int FROM accounts WHERE id = $1) AS accounts,
        (SELECT count(*)::int FROM locations WHERE account_id = $1) AS locations,
        (SELECT count(*)::int FROM photos WHERE account_id = $1) AS photos`,
      [accountId]
    );
    return rows[0];
  } finally {
    await client.end();
  }
}
