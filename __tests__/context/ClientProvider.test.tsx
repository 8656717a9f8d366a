import { LINKED_USER } from '../../test/accountHelpers';
import { press, renderApp } from '../../test/renderApp';

test('deletes the exported file on sign-out', async () => {
  const { services } = await renderApp({ user: LINKED_USER });
  await services.sharing.shareFile({
    name: 'firmday.json',
    mimeType: 'application/json',
    content: '{}',
  });

  await press('Settings');
  await press(/Sign out/);
  await press('Sign out');

  expect(services.sharing.state.getState().sharedFile).toBeNull();
});
