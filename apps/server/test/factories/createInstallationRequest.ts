/** The body of `PUT /installations/:installId`, for a phone that accepts pushes. */
export function createInstallationRequest({ prefs = {}, ...overrides } = {}) {
  return {
    revision: 1,
    prefs: {
      homeStationId: null,
      notificationsOn: true,
      leadMin: 90,
      guaranteeAlertsOn: true,
      theme: 'system',
      units: 'metric',
      pushToken: 'token-1',
      pushPlatform: 'ios',
      ...prefs,
    },
    favourites: [],
    arrivalSubscriptions: [],
    ...overrides,
  };
}
