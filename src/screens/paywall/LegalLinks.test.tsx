import { screen } from '@testing-library/react-native';
import { renderPaywall } from '../../../test/support/renderPaywall';
import { pressLink } from '../../../test/support/userActions';
import { appConfig } from '../../config/appConfig';

describe('links', () => {
  it.each([
    ['Terms', appConfig.termsUrl],
    ['Manage subscription', appConfig.subscriptionManagementUrl],
  ])('opens the configured URL of "%s"', async (name, expectedUrl) => {
    const app = await renderPaywall();

    await pressLink(name);

    expect(app.device.openedUrls).toEqual([expectedUrl]);
  });

  it('opens privacyPolicyUrl when it is set', async () => {
    const replacedUrl = jest.replaceProperty(
      appConfig,
      'privacyPolicyUrl',
      'https://hourtag.test/privacy',
    );
    const app = await renderPaywall();

    await pressLink('Privacy');
    replacedUrl.restore();

    expect(app.device.openedUrls).toEqual(['https://hourtag.test/privacy']);
  });

  it('shows a toast when a link cannot be opened', async () => {
    const app = await renderPaywall();
    jest
      .spyOn(app.device, 'openUrl')
      .mockRejectedValue(new Error('No handler'));

    await pressLink('Terms');

    expect(screen.getByText("Couldn't open the link.")).toBeOnTheScreen();
  });
});
