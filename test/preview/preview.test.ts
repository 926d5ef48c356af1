import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { chromium } from 'playwright-core';

import { startTestServer } from '../../apps/server/test/support/startTestServer';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { TRIPS } from '../support/timetable';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ||
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

async function startPreview(serverUrl) {
  // Without --bypass-lock, Vite refuses to start while `npm run dev` is running.
  const flags = ['--host', '127.0.0.1', '--port', '0', '--bypass-lock'];
  const vite = spawn(process.execPath, [resolve('node_modules/vite/bin/vite.js'), ...flags], {
    cwd: 'apps/preview',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: new URL(serverUrl).port,
      NODE_ENV: 'development',
      NO_COLOR: '1',
      FORCE_COLOR: undefined,
    },
  });
  let output = '';
  vite.stdout.on('data', (chunk) => (output += chunk));
  const [url] = await waitUntil(() => /http:\/\/[\d.:]+\//.exec(output));
  return {
    url,
    stop: () => {
      vite.kill();
      return once(vite, 'exit');
    },
  };
}

let server;
let preview;
let browser;

beforeAll(async () => {
  server = await startTestServer({ now: toInstant('07:30'), gtfs: { trips: TRIPS } });
  preview = await startPreview(server.url);
  browser = await chromium.launch({ executablePath: findChromium() });
});

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
  await server?.stop();
});

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function completeOnboarding(page) {
  await page.goto(preview.url);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow notifications');
}

async function chooseStation(page, fieldName, stationName) {
  await pressButton(page, fieldName);
  await page.getByRole('textbox').fill(stationName);
  await pressButton(page, stationName);
}

it('goes from Onboarding to a saved favourite with no console error', async () => {
  const page = await browser.newPage();
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  await completeOnboarding(page);
  await pressButton(page, 'No favourites yet');
  await chooseStation(page, 'From:', 'Oakville GO');
  await chooseStation(page, 'To:', 'Pickering GO');
  await pressButton(page, '08:00 train');
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Save favourite');
  await page.getByRole('button', { name: 'from Oakville to Pickering, scheduled' }).waitFor();

  expect(errors).toEqual([]);
});

it('shows Toronto time on a device that is set to Vancouver', async () => {
  const page = await browser.newPage({ timezoneId: 'America/Vancouver' });

  await completeOnboarding(page);

  const row = page.getByRole('button', { name: 'train to Burlington GO' });
  expect(await row.textContent()).toContain('07:50');
});
