import { createRoot } from 'react-dom/client';

import { loadFonts } from '../fonts';
import { PreviewPage } from './PreviewPage';

loadFonts().then(() => {
  createRoot(document.getElementById('root')).render(<PreviewPage />);
});
