import { sql } from 'kysely';
import type { Database } from '../database/database.js';

/**
 * Deletes the rollups, commands, output periods and resolved alerts from before `cutoff`. Each
 * statement joins the table that supplies the leading columns of its index.
 */
export async function deleteExpiredHistory(database: Database, cutoff: Date): Promise<void> {
  await sql`
    DELETE FROM hourly_readings WHERE ctid = ANY(array(
      SELECT expired.ctid FROM latest_readings AS series, LATERAL (
        SELECT ctid FROM hourly_readings
        WHERE device_id = series.device_id AND metric = series.metric
          AND hour_start < date_trunc('hour', ${cutoff}::timestamptz)
        OFFSET 0
      ) AS expired
    ))`.execute(database);
  // The state of a running or latched output refers to its commands, however old they are.
  await sql`
    DELETE FROM commands USING device_outputs AS output
    WHERE commands.device_id = output.device_id AND sent_at < ${cutoff}
      AND NOT (
        (output.is_on OR output.latched_at IS NOT NULL)
        AND commands.id IN (run_command_id, newest_command_id, newest_stop_command_id) IS TRUE
      )`.execute(database);
  await sql`
    DELETE FROM output_periods USING devices
    WHERE device_id = devices.id AND ended_at < ${cutoff}`.execute(database);
  await sql`
    DELETE FROM alerts USING sites
    WHERE site_id = sites.id AND at < ${cutoff} AND resolved_at IS NOT NULL`.execute(database);
}

/** One statement per device and month, so that none delays partition maintenance for long. */
export async function eraseReadings(database: Database, deviceIds: string[]): Promise<void> {
  for (const deviceId of deviceIds) {
    const months = await database
      .selectFrom('hourlyReadings')
      .select(sql<Date>`date_trunc('month', hour_start)`.as('start'))
      .distinct()
      .where('deviceId', '=', deviceId)
      .orderBy('start')
      .execute();
    const deleteReadings = database.deleteFrom('readings').where('deviceId', '=', deviceId);
    for (const { start } of months) await deleteReadings.where('at', '<', start).execute();
    await deleteReadings.execute();
    await database.deleteFrom('hourlyReadings').where('deviceId', '=', deviceId).execute();
    await database.deleteFrom('latestReadings').where('deviceId', '=', deviceId).execute();
  }
}
