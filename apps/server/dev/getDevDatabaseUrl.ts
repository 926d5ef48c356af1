const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/departure_tracker';

/** Returns DATABASE_URL or its default for dev and tests, optionally with another database name. */
export function getDevDatabaseUrl(databaseName?: string): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL: must be a URL such as postgres://localhost/departure_tracker');
  }
  const url = new URL(databaseUrl);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}
