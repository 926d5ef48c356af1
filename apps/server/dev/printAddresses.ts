import { networkInterfaces } from 'node:os';

const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

export function printAddresses(serverUrl: string): void {
  const { port } = new URL(serverUrl);
  const deviceLines = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `           http://${address}:${port} from a device`);
  const lines = [
    `  Preview  http://localhost:${PREVIEW_PORT}`,
    `  Metro    http://localhost:${METRO_PORT}`,
    `  Server   http://localhost:${port}`,
    ...deviceLines,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}
