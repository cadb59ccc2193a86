import { QueryClient } from '@tanstack/react-query';

// Everything is read from this device, so nothing waits for a network or goes stale by itself.
export const createQueryClient = () =>
	new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: { networkMode: 'always' },
		},
	});
