export const storedValues = `
  CREATE TABLE stored_values (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL CHECK (json_valid(json))
  )
`;
