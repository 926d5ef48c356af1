import { createTestLogger } from '../../test/support/createTestLogger';

function logError(error) {
  const { logger, logLines } = createTestLogger();
  logger.error({ err: error }, 'Import failed');
  return logLines[0].err;
}

it('logs the messages of an error and its causes', () => {
  const cause = new AggregateError([new Error('IPv6 refused'), new Error('IPv4 refused')]);

  const loggedError = logError(new Error('fetch failed', { cause }));

  expect(loggedError.message).toBe('fetch failed: IPv6 refused: IPv4 refused');
});

it.each(['https://feeds.test/trips?key=secret', 'https://app:secret@feeds.test/trips'])(
  'redacts %s in the message and the stack',
  (url) => {
    const loggedError = logError(new Error(`GET ${url} failed`));

    expect(loggedError).toEqual({
      message: 'GET https://feeds.test/trips failed',
      stack: expect.stringContaining('GET https://feeds.test/trips failed'),
    });
  },
);

it('omits the properties that a library attaches to an error', () => {
  const error = Object.assign(new Error('duplicate key'), { detail: 'Key (push_token)=(secret)' });

  const loggedError = logError(error);

  expect(Object.keys(loggedError)).toEqual(['message', 'stack']);
});
