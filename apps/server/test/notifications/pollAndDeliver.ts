import { getInstant } from './commuteTimetable';

/** Makes a test server poll `feeds` at `localTime`, and waits for the resulting pushes. */
export async function pollAndDeliver(server, localTime: string, feeds) {
  server.clock.setTime(getInstant(localTime));
  server.feedSource.setFeeds(feeds);
  await server.pollFeeds();
  await server.deliverNotifications();
}
