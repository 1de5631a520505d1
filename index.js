import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { readConfig } from './src/config/readConfig';
import { createServices } from './src/services/createServices';

const services = createServices(readConfig());

registerRootComponent(() => <App services={services} />);
