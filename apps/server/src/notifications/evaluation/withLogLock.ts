import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock';
import type { Database } from '../../database/Database';

/**
 * Runs a transaction that reads the notification log and adds to it. The lock serialises these,
 * so the second process to evaluate a disruption finds it in the log and sends nothing.
 */
export function withLogLock<Result>(
  database: Database,
  runTransaction: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'notificationLog');
    return runTransaction(transaction);
  });
}
