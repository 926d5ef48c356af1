import { createApp } from '@departure-tracker/mobile/src/app/createApp';
import { startApp } from '@departure-tracker/mobile/src/app/startApp';
import { createRoot } from 'react-dom/client';

import { createBrowserDevice } from './createBrowserDevice';
import { PhoneFrame } from './PhoneFrame';
import { PreviewNavigation } from './PreviewNavigation';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html must have an element with the id "root"');
}

const app = createApp({ device: createBrowserDevice(), serverUrl: '/api' });
const navigation = new PreviewNavigation();
startApp(app, navigation.rootNavigator);
createRoot(rootElement).render(<PhoneFrame app={app} navigation={navigation} />);
