import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { DevPanel } from './DevPanel';
import { PreviewController } from './PreviewController';

declare global {
  interface Window {
    /** The end-to-end tests drive the same controls as the dev panel. */
    preview: PreviewController;
  }
}

const DEFAULT_API_URL = 'http://127.0.0.1:3000';

async function startPreview(): Promise<void> {
  const appRoot = createRoot(document.getElementById('app')!);
  const apiUrl = new URLSearchParams(window.location.search).get('apiUrl') ?? DEFAULT_API_URL;
  let launchCount = 0;
  const controller = await PreviewController.create(apiUrl, adapters => {
    launchCount += 1;
    appRoot.render(<App key={launchCount} adapters={adapters} />);
  });
  controller.restartApp();
  window.preview = controller;

  const panel = Object.assign(document.createElement('aside'), { id: 'panel' });
  document.documentElement.append(panel);
  createRoot(panel).render(<DevPanel controller={controller} />);
}

startPreview();
