import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const POSTGRESQL_PORT = 5432;

/** Starts a loopback proxy that can fail on demand. `url` is `targetUrl` routed through it. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(clientSocket: Socket) {
    const targetSocket = connect(Number(port || POSTGRESQL_PORT), hostname);
    trackSocket(clientSocket.on('close', () => targetSocket.destroy()));
    trackSocket(targetSocket.on('error', () => clientSocket.destroy()));
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  }

  let handleConnection = forwardConnection;
  const server = createServer((socket) => handleConnection(socket)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  /** Closes open connections, and each new one at once. */
  function disconnect() {
    handleConnection = (socket) => socket.destroy();
    sockets.forEach((socket) => socket.destroy());
  }

  /** Discards the data of open and new connections. They stay silent after `restore`. */
  function hang() {
    handleConnection = (socket) => trackSocket(socket.resume());
    sockets.forEach((socket) => socket.unpipe().resume());
  }

  /** Forwards new connections again. */
  function restore() {
    handleConnection = forwardConnection;
  }

  async function close() {
    disconnect();
    await once(server.close(), 'close');
  }

  return { url: url.href, disconnect, hang, restore, close };
}
