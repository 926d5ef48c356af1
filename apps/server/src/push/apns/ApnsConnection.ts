import { MINUTE_MS } from '@departure-tracker/domain';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';

export interface ApnsRequest {
  headers: OutgoingHttpHeaders;
  body: string;
}

export interface ApnsResponse {
  status: number;
  body: string;
}

interface SessionHandle {
  session: ClientHttp2Session;
  /** One function a session, so that a signal shared by a batch gets a single listener. */
  abortSession: () => void;
}

function openSession(baseUrl: string): SessionHandle {
  // Node queues the requests beyond the peer's stream limit. APNs can start a connection with a
  // limit of 1, so assume that until its settings arrive.
  const session = connect(baseUrl, { peerMaxConcurrentStreams: 1 }, (_session, socket) => {
    // Keeps a NAT from discarding the connection in the hours between disruptions.
    socket.setKeepAlive(true, MINUTE_MS);
  });
  session.on('error', () => {
    // Without a listener the event would end the process. Each open stream gets the error too.
  });
  return { session, abortSession: () => session.destroy(new Error('The connection was aborted')) };
}

/** One HTTP/2 connection, opened on first use and again after a GOAWAY, an error or an abort. */
export class ApnsConnection {
  private current: SessionHandle | undefined;

  constructor(private readonly baseUrl: string) {}

  /** `signal` aborts the whole connection, because one that does not answer may be half-open. */
  sendRequest({ headers, body }: ApnsRequest, signal: AbortSignal): Promise<ApnsResponse> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const { session, abortSession } = this.getSession();
      signal.addEventListener('abort', abortSession);

      const stream = session.request(headers);
      let status: number | undefined;
      let responseBody = '';
      stream.on('response', (responseHeaders) => (status = responseHeaders[':status']));
      stream.setEncoding('utf8').on('data', (chunk: string) => (responseBody += chunk));
      stream.on('error', reject);
      stream.on('close', () => {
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
    this.current?.session.destroy();
  }

  private getSession(): SessionHandle {
    if (!this.current || this.current.session.closed || this.current.session.destroyed) {
      this.current = openSession(this.baseUrl);
    }
    return this.current;
  }
}
