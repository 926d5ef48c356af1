/** Sends any `body` as JSON, and resolves to the response's status and parsed body. */
export async function requestJson(url: string, { body, headers, method } = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
