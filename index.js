import 'react-native-get-random-values';
import { App } from './App';
import { createDeviceServices } from './src/native/createDeviceServices';
import { registerApp } from './src/native/registerApp';

const services = createDeviceServices();

registerApp(() => <App services={services} />);
