/** Moves the end of the user's paid period into the past. */
export async function expireSubscription(database, userId) {
  for (const table of ['receipts', 'balances']) {
    await database.query(
      `UPDATE ${table} SET period_end = now() WHERE user_id = $1`,
      [userId],
    );
  }
}
