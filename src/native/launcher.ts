import { Linking, Share } from 'react-native';
import type { Launcher } from '../shared/device/device';

export const launcher: Launcher = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
