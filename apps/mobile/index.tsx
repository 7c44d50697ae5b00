import { registerRootComponent } from 'expo';
import { createNativePorts } from './src/adapters/create-native-ports';
import { AppRoot } from './src/root/app-root';
import { createServices } from './src/root/create-services';
import { readApiUrls } from './src/root/read-api-urls';

const services = createServices(createNativePorts(), readApiUrls());

registerRootComponent(() => <AppRoot services={services} />);

// Tree shaking would remove this unused `export let` and keep its assignment, which then throws at launch.
export { NitroModules } from 'nitro-core';
