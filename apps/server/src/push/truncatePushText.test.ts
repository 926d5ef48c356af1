import { truncatePushText } from './truncatePushText';

it('keeps a body of exactly 1,024 bytes', () => {
  const { body } = truncatePushText({ title: '', body: 'a'.repeat(1024) });

  expect(body).toBe('a'.repeat(1024));
});

it('ends a body of 1,025 bytes with a 3-byte ellipsis', () => {
  const { body } = truncatePushText({ title: '', body: 'a'.repeat(1025) });

  expect(body).toBe(`${'a'.repeat(1021)}…`);
});

it('does not split a surrogate pair', () => {
  const { title } = truncatePushText({ title: '🚆'.repeat(100), body: '' });

  expect(title).toBe(`${'🚆'.repeat(63)}…`);
});
