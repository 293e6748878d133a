import { exportPreview } from './exportPreview';

export default function globalSetup() {
  // REUSE_PREVIEW=1 saves the wait while only flows are being edited.
  if (!process.env.REUSE_PREVIEW) exportPreview();
}
