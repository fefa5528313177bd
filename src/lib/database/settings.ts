import type { DatabaseContext } from './database-context';

type SettingKey = 'inboxGrouping' | 'collapsedGroupKeys' | 'lastDirectoryBackupAt';

export async function readSetting({ connection }: DatabaseContext, key: SettingKey): Promise<string | null> {
  const rows = await connection.selectRows<{ value: string }>('SELECT value FROM settings WHERE key = ?', [
    key,
  ]);
  return rows.at(0)?.value ?? null;
}

export async function writeSetting(
  { connection }: DatabaseContext,
  key: SettingKey,
  value: string,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO settings (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
    [key, value],
  );
}
