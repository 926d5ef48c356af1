const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/departure_tracker';

/** Returns DATABASE_URL or its default for dev and tests, optionally with another database name. */
export function getDevDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}
