import buildConfig from './buildConfig.json';
import { createApp } from './src/app/createApp';
import { createDevice } from './src/native/createDevice';
import { getServerUrl } from './src/native/getServerUrl';
import { startNavigation } from './src/native/navigation/startNavigation';

const app = createApp({ device: createDevice(buildConfig), serverUrl: getServerUrl(buildConfig) });
startNavigation(app);
