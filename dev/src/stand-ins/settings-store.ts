import type { Pool } from 'pg';

interface Setting<Value> {
  value: Value;
  version: number;
}

export async function readSetting<Value>(
  pool: Pool,
  key: string,
  defaultValue: Value,
): Promise<Setting<Value>> {
  const { rows } = await pool.query<Setting<Value>>(
    'SELECT value, version FROM dev.settings WHERE key = $1',
    [key],
  );
  return rows[0] ?? { value: defaultValue, version: 0 };
}

export async function writeSetting(pool: Pool, key: string, value: unknown): Promise<void> {
  await pool.query(
    `INSERT INTO dev.settings (key, value) VALUES ($1, $2)
     ON CONFLICT (key) DO UPDATE SET value = $2, version = settings.version + 1`,
    [key, JSON.stringify(value)],
  );
}
