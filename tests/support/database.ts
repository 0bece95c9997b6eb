import { randomBytes } from 'node:crypto';

import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function queryDatabase(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function queryServer(text: string, values?: unknown[]) {
  return queryDatabase(SERVER_URL, text, values);
}

/** Creates an empty database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `dingdot_test_${randomBytes(6).toString('hex')}`;
  await queryServer(`create database ${name}`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => queryDatabase(url, text, values),
    drop: () => queryServer(`drop database ${name} with (force)`),
  };
}
