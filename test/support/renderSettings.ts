import { createProfile } from '../../dev/fixtures/createProfile';
import type { Profile } from '../../src/domain/profile/Profile';
import { renderApp, type RenderAppOptions } from './renderApp';
import { openSettings } from './userActions';

/** Renders the app with `profileFields` over the default profile, and opens Settings. */
export async function renderSettings(
  profileFields: Partial<Profile> = {},
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    ...options,
    data: { ...options.data, profile: createProfile(profileFields) },
  });
  await openSettings();
  return {
    ...app,
    readStoredProfile: async () => (await app.readStoredData()).profile,
  };
}
