import { getSweepLockKey } from '@ekraah/backend/lib/sweep';
import { vi } from 'vitest';

/** A refused call may change these counters of wrong codes, and nothing else. */
const ATTEMPT_COUNTERS = ['otp_challenges.attempt_count', 'bookings.wrong_code_count'];

const LIST_TABLES_SQL = `
  SELECT oid::regclass::text AS name, 'snapshot.t' || oid AS copy,
    EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) AS "hasTriggers",
    array(
      SELECT quote_ident(attname) FROM pg_attribute
      WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    ) AS columns
  FROM pg_class
  WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'dev')
    AND oid::regclass::text NOT IN ('_prisma_migrations', 'socket_io_attachments', 'dev.settings')`;

function buildChecksumSql(tables) {
  const selects = tables.map(({ name, columns }) => {
    const compared = columns.filter((column) => !ATTEMPT_COUNTERS.includes(`${name}.${column}`));
    return `(SELECT sum(hashtext(ROW(${compared.join()})::text)) FROM ${name}) AS "${name}"`;
  });
  return `SELECT ${selects.join()}`;
}

/** Foreign keys are checked at the end of a statement, so a single one needs no order of tables. */
function combineStatements(statements) {
  return `WITH ${statements.map((sql, index) => `s${index} AS (${sql})`).join()} SELECT`;
}

function buildRestoreSql(tables) {
  const tablesWithTriggers = tables.filter((table) => table.hasTriggers);
  return [
    ...tablesWithTriggers.map(({ name }) => `ALTER TABLE ${name} DISABLE TRIGGER USER`),
    combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`)),
    combineStatements(
      tables.map(
        ({ name, columns, copy }) =>
          `INSERT INTO ${name} (${columns.join()}) OVERRIDING SYSTEM VALUE TABLE ${copy}`,
      ),
    ),
    ...tablesWithTriggers.map(({ name }) => `ALTER TABLE ${name} ENABLE TRIGGER USER`),
  ].join(';');
}

/** Copies every table, so that each call in a test can start from the same rows. */
export async function takeDatabaseSnapshot({ pool, locks }) {
  async function waitForJobs() {
    const isQueueEmpty = async () =>
      (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0;
    await vi.waitUntil(isQueueEmpty, { interval: 10, timeout: 60_000 });
  }

  await waitForJobs();
  const { rows: tables } = await pool.query(LIST_TABLES_SQL);
  await pool.query('CREATE SCHEMA snapshot');
  for (const { name, columns, copy } of tables) {
    await pool.query(`CREATE TABLE ${copy} AS SELECT ${columns.join()} FROM ${name}`);
  }

  const checksumQuery = { name: 'table-checksums', text: buildChecksumSql(tables) };
  const readChecksums = async () => (await pool.query(checksumQuery)).rows[0];
  const initialChecksums = await readChecksums();

  return {
    /** Restores the snapshot, and returns the names of the tables that differed from it. */
    async revertChanges() {
      const checksums = await readChecksums();
      const changedTables = Object.keys(checksums).filter(
        (name) => checksums[name] !== initialChecksums[name],
      );
      if (changedTables.length > 0) {
        await waitForJobs();
        await locks.runExclusive(getSweepLockKey('deadlines'), () =>
          pool.query(buildRestoreSql(tables)),
        );
      }
      return changedTables;
    },
  };
}
