import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function localDatabaseUrl() {
  const {PGHOST, PGPORT = '5432', PGUSER = userInfo().username} = process.env;
  const host =
    PGHOST ??
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgresql:///vereda_dev?${new URLSearchParams({host, user: PGUSER})}`;
}

export const devDatabaseUrl = () =>
  process.env.DATABASE_URL || localDatabaseUrl();

/** Another database on the same PostgreSQL server. */
export function siblingDatabaseUrl(
  name: string,
  databaseUrl = devDatabaseUrl(),
) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function administer(
  databaseUrl: string,
  statement: (name: string) => string,
) {
  const client = new pg.Client(siblingDatabaseUrl('postgres', databaseUrl));
  await client.connect();
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await client.query(statement(pg.escapeIdentifier(name)));
  } finally {
    await client.end();
  }
}

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE
    )) {
      throw error;
    }
    await administer(
      databaseUrl,
      name => `create database ${name} encoding 'UTF8' template template0`,
    );
  } finally {
    await client.end();
  }
}

export const dropDatabase = (databaseUrl: string) =>
  administer(
    databaseUrl,
    name => `drop database if exists ${name} with (force)`,
  );
