export const createReminders = `
  CREATE TABLE alarms (
    id TEXT PRIMARY KEY NOT NULL,
    time TEXT NOT NULL,
    days TEXT NOT NULL,
    sound_id TEXT NOT NULL,
    label TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    one_time_date TEXT,
    snoozed_until_ms INTEGER
  );
  CREATE TABLE water_log (
    date TEXT PRIMARY KEY NOT NULL,
    glasses INTEGER NOT NULL
  );
`;
