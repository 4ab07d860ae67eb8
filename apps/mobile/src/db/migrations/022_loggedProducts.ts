/** Lets SQLite list the latest logged products without reading an entry. */
export const loggedProductsMigration = `
  CREATE INDEX diary_entries_products ON diary_entries (date, fields ->> '$.foodId')
    WHERE NOT deleted AND fields ->> '$.foodId' GLOB 'product:*'`;
