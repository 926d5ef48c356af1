import { execFileSync } from 'node:child_process';
import path from 'node:path';

// The preview installs react-native-web under the same name, and npm decides which one to hoist.
it('resolves react-native to the real package from apps/mobile', () => {
  // A separate process, because Jest's preset maps this name itself.
  const packageName = execFileSync(
    process.execPath,
    ['--print', "require('react-native/package.json').name"],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8' },
  );

  expect(packageName.trim()).toBe('react-native');
});
