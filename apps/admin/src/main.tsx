import { QueryClientProvider } from '@tanstack/react-query';
import { createTapGuard } from '@tarelka/core/platform/common/tapGuard';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './api/queries';
import { App } from './components/App';
import './i18n';

const acceptTap = createTapGuard();
document.addEventListener(
  'click',
  (event) => {
    if (!(event.target as Element).closest('button')) return;
    if (acceptTap({ timeMs: event.timeStamp, x: event.clientX, y: event.clientY })) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <App />
    </QueryClientProvider>
  </StrictMode>,
);
