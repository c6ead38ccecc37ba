// The 'live' row is the one pointer to the package in use. `folder` is a name and not a path,
// since iOS moves the documents folder between releases.
export const regionPackage = `
  CREATE TABLE region_packages (
    role TEXT PRIMARY KEY CHECK (role IN ('live', 'staged')),
    folder TEXT NOT NULL,
    manifest TEXT NOT NULL CHECK (json_valid(manifest)),
    status TEXT NOT NULL CHECK (status IN ('downloading', 'ready', 'failed')),
    chunks_done INTEGER NOT NULL,
    downloaded_at TEXT
  )
`;
