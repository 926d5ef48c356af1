/** Sends any `body` as JSON, and resolves to the response's status and any parsed body. */
export async function requestJson(url: string, { body, headers, method } = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}
