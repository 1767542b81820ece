import { Linking, Share } from 'react-native';
import { launcher } from './launcher';

it('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(launcher.openUrl('tel:119')).rejects.toThrow('No Activity found');
});

it('shares text as the message, the one field that both platforms send', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await launcher.shareText('ABC234');

  expect(Share.share).toHaveBeenCalledWith({ message: 'ABC234' });
});
