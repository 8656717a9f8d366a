import { View } from 'react-native';
import type { Services } from './src/services/Services';

export type AppProps = { services: Services };

export function App(_props: AppProps) {
  return <View />;
}
