import { registerRootComponent } from 'expo';
import { createNativePorts } from './src/adapters/create-native-ports';
import { AppRoot } from './src/root/app-root';
import { createServices } from './src/root/create-services';
import { readApiUrls } from './src/root/read-api-urls';

const services = createServices(createNativePorts(), readApiUrls());

registerRootComponent(() => <AppRoot services={services} />);
