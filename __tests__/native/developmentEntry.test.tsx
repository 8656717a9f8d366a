import './mockNativeModules';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

NativeModules.SourceCode.getConstants = () => ({
  scriptURL: 'http://localhost:8081/dev/index.bundle?platform=ios',
});
global.fetch = jest.fn(async () => new Response('8000'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../dev/index');
const [, getRoot] = registerComponent.mock.lastCall;

test('renders Onboarding once Metro has reported the API port', async () => {
  const Root = getRoot();
  await renderAsync(<Root />);
  expect(
    await screen.findByRole('button', { name: 'I already have an account' }),
  ).toBeOnTheScreen();
});
