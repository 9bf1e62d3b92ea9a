import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { getRootElement } from '../getRootElement';
import { PreviewPage } from './PreviewPage';

const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false } },
});

createRoot(getRootElement()).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
