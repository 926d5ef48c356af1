// The entry point of a child process that delivers the outbox of DATABASE_URL to APNS_BASE_URL.
import { createDatabase } from '../../src/database/createDatabase';
import { createApnsSender } from '../../src/push/apns/createApnsSender';
import { createPushDeliveryTask } from '../../src/push/createPushDeliveryTask';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { NOW } from './createPushMessage';
import { generateApnsKey } from './generateApnsKey';

const clock = new FakeClock(NOW);
const task = createPushDeliveryTask({
  database: createDatabase(process.env.DATABASE_URL),
  platform: 'ios',
  pushSender: createApnsSender({
    baseUrl: process.env.APNS_BASE_URL,
    privateKey: generateApnsKey().privateKey,
    keyId: 'KEY1',
    teamId: 'TEAM1',
    bundleId: 'com.example.app',
    clock,
  }),
  clock,
  logger: createTestLogger().logger,
});

process.on('message', () => task.runNow());
process.on('disconnect', () => process.exit());
process.send('ready');
