import { createRoot } from 'react-dom/client';
import { App } from '../../app/src/app';
import { createClient } from '../../app/src/data/client';
import { browserDevice } from './device';

// A phone drops the caret when an input loses focus. A browser keeps it, and searches the DOM for it after each layout.
document.addEventListener('focusout', ({ target }) => {
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) getSelection()?.removeAllRanges();
});

createRoot(document.querySelector('main') as HTMLElement).render(<App client={createClient(browserDevice, '/api')} />);
