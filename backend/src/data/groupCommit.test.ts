import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createGroupCommitter } from './groupCommit';

function openTestDatabase() {
  const statements: unknown[] = [];
  const connection = new Sqlite(':memory:', { verbose: (sql) => statements.push(sql) });
  onTestFinished(() => void connection.close());
  connection.exec('CREATE TABLE items (value TEXT)');
  return {
    ...createGroupCommitter(connection),
    connection,
    statements,
    insertValue: (value: string) => connection.prepare('INSERT INTO items VALUES (?)').run(value),
    listValues: () => connection.prepare('SELECT value FROM items').pluck().all(),
  };
}

test('writes that arrive together share one commit, and none resolves before it', async () => {
  const { commit, insertValue, listValues, statements } = openTestDatabase();
  await Promise.race(['a', 'b', 'c'].map((value) => commit(() => insertValue(value))));
  expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
  expect(listValues()).toEqual(['a', 'b', 'c']);
});

test('a write that throws is rolled back alone', async () => {
  const { commit, insertValue, listValues } = openTestDatabase();
  const outcomes = await Promise.allSettled([
    commit(() => insertValue('a')),
    commit(() => {
      insertValue('b');
      throw new Error('refused');
    }),
    commit(() => insertValue('c')),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listValues()).toEqual(['a', 'c']);
});

test('a full database acknowledges exactly the writes that it stored', async () => {
  const { commit, connection, insertValue, listValues } = openTestDatabase();
  connection.pragma('max_page_count = 2');
  const values = ['a', 'b'.repeat(100_000), 'c'];
  const outcomes = await Promise.allSettled(
    values.map((value) => commit(() => insertValue(value))),
  );
  expect(outcomes[1]).toMatchObject({ reason: { code: 'SQLITE_FULL' } });
  expect(listValues()).toEqual(
    values.filter((_value, index) => outcomes[index]!.status === 'fulfilled'),
  );
});
