import { Alert, Linking, Share } from 'react-native';

import type { SystemDialogs } from '../platform/Device';

export const systemDialogs: SystemDialogs = {
  requestConfirmation: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
};
