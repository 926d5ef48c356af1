export const NOW = '2026-11-09T13:00:00Z';

/** Creates a push that expires one hour after `NOW`. */
export function createPushMessage(overrides = {}) {
  return {
    to: 'token-1',
    title: '08:21 Oakville to Union',
    body: 'Delayed 8 min.',
    data: { kind: 'disruption', tripId: 'LW-1110', serviceDate: '2026-11-09' },
    collapseId: 'collapse-1',
    expiresAtMs: Date.parse('2026-11-09T14:00:00Z'),
    ...overrides,
  };
}
