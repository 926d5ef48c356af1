import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';

import { MINUTE_MS } from '@departure-tracker/domain';

export interface ApnsRequest {
  headers: OutgoingHttpHeaders;
  body: string;
}

export interface ApnsResponse {
  status: number;
  body: string;
}

function openSession(baseUrl: string): ClientHttp2Session {
  // Node queues the requests beyond the peer's stream limit. APNs can start a connection with a
  // limit of 1, so assume that until its settings arrive.
  const session = connect(baseUrl, { peerMaxConcurrentStreams: 1 }, (_session, socket) => {
    // Keeps a NAT from discarding the connection in the hours between disruptions.
    socket.setKeepAlive(true, MINUTE_MS);
  });
  return session.on('error', () => {
    // Without a listener the event would end the process. Each open stream gets the error too.
  });
}

/** One HTTP/2 connection, opened on first use and again after a GOAWAY, an error or a timeout. */
export class ApnsConnection {
  private session: ClientHttp2Session | undefined;

  constructor(private readonly baseUrl: string) {}

  sendRequest({ headers, body }: ApnsRequest, signal: AbortSignal): Promise<ApnsResponse> {
    return new Promise((resolve, reject) => {
      const session = this.getSession();
      const stream = session.request(headers, { signal });
      let status: number | undefined;
      let responseBody = '';
      stream.on('response', (responseHeaders) => (status = responseHeaders[':status']));
      stream.setEncoding('utf8').on('data', (chunk: string) => (responseBody += chunk));
      stream.on('error', reject);
      stream.on('close', () => {
        if (signal.aborted) {
          // A connection that does not answer may be half-open, so the retry needs a new one.
          session.destroy();
        }
        if (status === undefined) {
          reject(new Error(`The stream closed with code ${stream.rstCode} before a response`));
        } else {
          resolve({ status, body: responseBody });
        }
      });
      stream.end(body);
    });
  }

  close(): void {
    this.session?.destroy();
  }

  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      this.session = openSession(this.baseUrl);
    }
    return this.session;
  }
}
