import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { bundledFiles } from '@/shell/bundledFiles';
import { createApp } from '@/shell/createApp';

import { keepKeyboardInView } from './keyboardReach';
import { PreviewFrame } from './PreviewFrame';
import { previewServices } from './previewServices';

keepKeyboardInView();
const App = createApp(bundledFiles, previewServices);

registerRootComponent(function Preview() {
  return (
    <PreviewFrame>
      <App />
    </PreviewFrame>
  );
});
