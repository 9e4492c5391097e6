import { createRoot } from 'react-dom/client';
import { App } from '../../app/src/app';
import { createClient } from '../../app/src/data/client';
import { browserDevice } from './device';

// A phone drops the caret when an input loses focus. A browser keeps it, and searches the DOM for it after each layout.
document.addEventListener('focusout', ({ target }) => {
  const isInput = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  // When only the window loses focus, `target` is still the active element.
  if (isInput && target !== document.activeElement) getSelection()?.removeAllRanges();
});

createRoot(document.querySelector('main') as HTMLElement).render(<App client={createClient(browserDevice, '/api')} />);
