import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share, type ShareAction } from 'react-native';

import { toDialableNumber } from '@/rules/text/phone';

import type { Messaging } from './types';

// `Linking.canOpenURL` is not consulted: it answers false for schemes that the manifest does not list.
export const messaging: Messaging = {
  async openDialer(phone) {
    await Linking.openURL(`tel:${toDialableNumber(phone)}`);
  },

  async openSms(phone, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
    await Linking.openURL(`sms:${toDialableNumber(phone)}${query}`);
  },

  async shareText(text) {
    try {
      // react-native-web resolves to undefined.
      const result: ShareAction | undefined = await Share.share({ message: text });
      return result?.action === Share.dismissedAction ? 'dismissed' : 'shared';
    } catch (error) {
      // A browser reports a dismissed share sheet as an AbortError.
      if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
      throw error;
    }
  },

  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
  },
};
