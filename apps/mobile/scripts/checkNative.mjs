// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import xcode from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMES_BIN = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
const HERMES_COMPILER = `../../node_modules/hermes-compiler/hermesc/${HERMES_BIN}/hermesc`;
const DEVELOPMENT_MODULE =
  /\/(dev|test|preview|jest|Mock|__mocks__|react-native-web)\/|\.(test|web)\./;

// A release bundle requires a server address. These bundles never run.
const env = { ...process.env, APP_RELEASE_SERVER_URL: 'https://example.invalid' };

async function runCommand(commandLine) {
  const [command, ...commandArguments] = commandLine.split(/\s+/);
  const { stdout } = await promisify(execFile)(command, commandArguments, { env });
  return stdout;
}

function checkGradlePaths() {
  for (const file of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    const script = readFileSync(`android/${file}`, 'utf8');
    for (const [gradlePath] of script.matchAll(/(?<=["'])(\$rootDir|\.\.)\/[^"']+/g)) {
      const relativePath = gradlePath.replace('$rootDir', '.').replace('%OS-BIN%', HERMES_BIN);
      assert(existsSync(`android/${relativePath}`), `${file} names a missing path: ${gradlePath}`);
    }
  }
}

function checkXcodeProject() {
  const { objects } = xcode.parse(
    readFileSync('ios/DepartureTracker.xcodeproj/project.pbxproj', 'utf8'),
  );
  const referencedFiles = Object.values(objects).map((object) => object.path);
  const builtFiles = Object.values(objects)
    .flatMap((buildPhase) => buildPhase.files ?? [])
    .map((buildFileId) => objects[objects[buildFileId].fileRef].path);
  const files = readdirSync('ios/DepartureTracker')
    .filter((name) => !name.startsWith('.'))
    .map((name) => `DepartureTracker/${name}`);

  assert.deepEqual(
    referencedFiles.filter((file) => file?.startsWith('DepartureTracker/')).sort(),
    files.sort(),
  );
  for (const file of files) {
    const extension = path.extname(file);
    if (['.swift', '.storyboard', '.xcassets', '.xcprivacy'].includes(extension)) {
      assert(builtFiles.includes(file), `${file} is in no build phase`);
    }
    if (['.plist', '.entitlements', '.xcprivacy'].includes(extension)) {
      plist.parse(readFileSync(`ios/${file}`, 'utf8'));
    }
  }
}

async function checkAutolinking() {
  const dependencies = Object.values(
    JSON.parse(await runCommand('react-native config')).dependencies,
  );
  const listUnlinked = (platform) =>
    dependencies.filter(({ platforms }) => !platforms[platform]).map(({ name }) => name);

  assert.deepEqual(listUnlinked('ios'), [
    '@react-native-firebase/app',
    '@react-native-firebase/messaging',
  ]);
  assert.deepEqual(listUnlinked('android'), ['@react-native-community/push-notification-ios']);
}

async function checkReleaseBundle(platform) {
  const output = `build/${platform}`;
  await runCommand(`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${output}.js --sourcemap-output ${output}.map`);
  const { sources } = JSON.parse(readFileSync(`${output}.map`, 'utf8'));
  const modules = sources.map((source) => `/${path.relative('../..', source)}`);
  assert.deepEqual(
    modules.filter((module) => DEVELOPMENT_MODULE.test(module)),
    [],
  );

  await runCommand(
    `${HERMES_COMPILER} -emit-binary -O -w -output-source-map -out ${output}.hbc ${output}.js`,
  );
  const { size } = statSync(`${output}.hbc`);
  console.log(`${platform}: ${modules.length} modules, ${size} bytes of Hermes bytecode`);
  assert(size <= MAX_BYTECODE_BYTES, `${output}.hbc must be at most ${MAX_BYTECODE_BYTES} bytes`);
}

mkdirSync('build', { recursive: true });
checkGradlePaths();
checkXcodeProject();
await checkAutolinking();
for (const platform of ['ios', 'android']) {
  await runCommand(
    `react-native codegen --platform ${platform} --outputPath build/codegen-${platform}`,
  );
  await checkReleaseBundle(platform);
}
