import './global.css';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { deleteExpiredTemporaryFiles } from './src/native/temporaryFiles';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

deleteExpiredTemporaryFiles(services.clock.getNow()).catch(console.warn);
