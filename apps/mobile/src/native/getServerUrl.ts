import { type TurboModule, TurboModuleRegistry } from 'react-native';

import type { BuildConfig } from './BuildConfig';

const DEV_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** Simulators, emulators and phones each reach the development computer by a different name. */
function getMetroHostname(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

export function getServerUrl(config: BuildConfig): string {
  if (__DEV__) {
    return config.debugServerUrl ?? `http://${getMetroHostname()}:${DEV_SERVER_PORT}`;
  }
  if (config.releaseServerUrl === undefined) {
    throw new Error('releaseServerUrl is required in a release build');
  }
  return config.releaseServerUrl;
}
