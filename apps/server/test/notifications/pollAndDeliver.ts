import { toInstant } from '../support/torontoTime';

/** Makes a test server poll `feeds` at `localTime`, and waits for the resulting pushes. */
export async function pollAndDeliver(server, localTime: string, feeds) {
  server.clock.setTime(toInstant(localTime));
  server.feedSource.setFeeds(feeds);
  await server.pollFeeds();
  await server.deliverNotifications();
}
