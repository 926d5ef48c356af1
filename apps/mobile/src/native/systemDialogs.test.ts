import { Alert, Linking, Share } from 'react-native';

import { systemDialogs } from './systemDialogs';

function openConfirmation() {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = systemDialogs.requestConfirmation({
    title: 'Delete my data?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

it.each([
  [true, 'Delete'],
  [false, 'Cancel'],
])('resolves a confirmation to %s when the rider presses %s', async (expected, label) => {
  const { answer, buttons } = openConfirmation();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expected);
});

it('resolves a dismissed confirmation to false', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemDialogs.shareText('Arrives at 09:52');

  expect(share).toHaveBeenCalledWith({ message: 'Arrives at 09:52' });
});

it('opens a URL through the system', async () => {
  await systemDialogs.openUrl('https://example.com/claim');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/claim');
});
