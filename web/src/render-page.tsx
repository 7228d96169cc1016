import '@fontsource-variable/inter/index.css';
import '@fontsource-variable/noto-sans-devanagari/index.css';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import './components/components.css';
import { i18n } from './i18n/instance';
import './theme/base.css';
import { listPageVariables } from './theme/css-variables';

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with the id "root"');
  for (const [name, value] of listPageVariables()) {
    document.documentElement.style.setProperty(name, value);
  }
  createRoot(container).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>{page}</I18nextProvider>
    </StrictMode>,
  );
}
