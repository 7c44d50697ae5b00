import './core/accessibility-info';
import './core/native-text-layout';
import { AppRoot } from '@wellness/mobile/src/root/app-root';
import { createServices } from '@wellness/mobile/src/root/create-services';
import { readApiUrls } from '@wellness/mobile/src/root/read-api-urls';
import { createPreviewPorts } from './create-preview-ports';
import { readPreviewSetting } from './preview-controls';

const services = createServices(createPreviewPorts(), readPreviewSetting('apiUrlByRegion', null) ?? readApiUrls());

// Browser tests seed records and change display settings through this global.
Object.assign(window, { previewServices: services });

export function PreviewRoot() {
  return <AppRoot services={services} />;
}
