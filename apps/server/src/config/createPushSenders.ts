import { createApnsSender } from '../push/apns/createApnsSender';
import { createFcmSender } from '../push/fcm/createFcmSender';
import type { TaskOptions } from '../tasks/startTasks';
import type { Clock } from '../time/Clock';
import type { Environment } from './environmentSchema';
import { loadSettingFile } from './loadSettingFile';

type PushSenders = TaskOptions['pushSenders'];

/** Creates a sender for each platform that has credentials. */
export function createPushSenders(environment: Environment, clock: Clock): PushSenders {
  const {
    APNS_KEY_PATH: keyPath,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: bundleId,
    FCM_SERVICE_ACCOUNT_PATH: serviceAccountPath,
  } = environment;
  const pushSenders: PushSenders = {};
  if (keyPath && keyId && teamId && bundleId) {
    const baseUrl = environment.APNS_BASE_URL;
    pushSenders.ios = loadSettingFile('APNS_KEY_PATH', keyPath, (privateKey) =>
      createApnsSender({ baseUrl, privateKey, keyId, teamId, bundleId, clock }),
    );
  }
  if (serviceAccountPath) {
    pushSenders.android = loadSettingFile('FCM_SERVICE_ACCOUNT_PATH', serviceAccountPath, (json) =>
      createFcmSender({ baseUrl: environment.FCM_BASE_URL, serviceAccountJson: json, clock }),
    );
  }
  return pushSenders;
}
