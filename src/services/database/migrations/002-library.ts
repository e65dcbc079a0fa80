export const createLibrary = `
  CREATE TABLE favorites (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    added_at TEXT NOT NULL,
    UNIQUE (kind, ref_id)
  );

  CREATE TABLE mixes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    items TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TRIGGER delete_mix_favorite AFTER DELETE ON mixes BEGIN
    DELETE FROM favorites WHERE kind = 'mix' AND ref_id = OLD.id;
  END;
`;
