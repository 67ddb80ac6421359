import Share from 'react-native-share';
import type { Sharing } from './Sharing';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
