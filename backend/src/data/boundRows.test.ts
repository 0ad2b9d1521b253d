import { expect, test } from 'vitest';
import { openDatabase } from './database';
import { insertBoundRows } from './boundRows';

test.each([0, 1, 25, 26, 60])('stores %i rows in order', async (rowCount) => {
  const database = openDatabase(':memory:');
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    name: `O'Brien ${index}`,
    lat: index / 3,
    hash: Buffer.from([index, 0]),
    note: null,
  }));

  await database.commit(() => {
    database.run('CREATE TABLE samples (name TEXT, lat REAL, hash BLOB, note TEXT) STRICT');
    insertBoundRows(database, 'samples', rows);
  });

  expect(database.getRows('SELECT * FROM samples ORDER BY rowid')).toEqual(rows);
});
