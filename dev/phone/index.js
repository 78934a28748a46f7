import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createPhoneDevServices } from './createPhoneDevServices';

const services = createPhoneDevServices();

function PhoneDevApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneDevApp);
