export const createLibrary = `
  CREATE TABLE favorites (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    added_at TEXT NOT NULL,
    UNIQUE (kind, ref_id)
  );
`;
