/** Lists the rows of `table` that belong to an installation. */
export function listRows(database, table, { installId }) {
  return database.selectFrom(table).selectAll().where('installId', '=', installId).execute();
}
