const realFetch = globalThis.fetch;

/** Makes each request whose URL includes `urlPart` fail, as when the server is unreachable. */
export function failRequests(urlPart = '/') {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      url.includes(urlPart)
        ? Promise.reject(new TypeError('Network request failed'))
        : realFetch(url, options),
    );
}

/**
 * Lets the server answer the next request whose URL includes `urlPart`, but withholds the response
 * from the app. Resolves, once the server has answered, to the function that delivers it.
 */
export function interceptResponse(urlPart) {
  return new Promise((resolveInterception) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      if (!url.includes(urlPart)) {
        return realFetch(url, options);
      }
      fetchSpy.mockRestore();
      const response = await realFetch(url, options);
      await new Promise((deliverResponse) => resolveInterception(deliverResponse));
      return response;
    });
  });
}
