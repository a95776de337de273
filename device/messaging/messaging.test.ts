import { Linking, Platform, Share } from 'react-native';

import { messaging } from '.';

test('an SMS link uses the platform’s separator and encodes its body', async () => {
  await messaging.openSms('+1 555 010-0142', 'Zoë & #1 100%');
  const body = 'body=Zo%C3%AB%20%26%20%231%20100%25';
  const expectedUrl = { ios: `sms:+15550100142&${body}`, android: `sms:+15550100142?${body}` }[Platform.OS];
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('openSms rejects if no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(messaging.openSms('5550142', 'Hello')).rejects.toThrow('No activity found');
});

test('a call link dials the digits', async () => {
  await messaging.openDialer('+1 555 010-0142');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15550100142');
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await messaging.shareText('Hello');
  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('a dismissed share sheet is reported as such', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  expect(await messaging.shareText('Hello')).toBe('dismissed');
});
