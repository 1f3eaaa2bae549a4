import '../../global.css';
import './preview.css';

import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {createRoot} from 'react-dom/client';

import {Workbench} from './Workbench';

// A narrower window, such as the workbench's own frame, shows the app at full size.
const MIN_WORKBENCH_WIDTH = 800;

async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    root.render(<Workbench />);
    return;
  }
  // Skia reads CanvasKit when it is imported, so the app is imported afterwards.
  await LoadSkiaWeb({locateFile: fileName => `/canvaskit/${fileName}`});
  const {SimulatedPhone} = await import('./SimulatedPhone');
  await Promise.all([...document.fonts].map(font => font.load()));
  root.render(<SimulatedPhone />);
}

void renderPreview();
