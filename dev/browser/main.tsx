import { createRoot } from 'react-dom/client';
import { App } from '../../app/src/app';
import { createClient } from '../../app/src/data/client';
import { browserDevice } from './device';

createRoot(document.querySelector('main') as HTMLElement).render(<App client={createClient(browserDevice, '/api')} />);
