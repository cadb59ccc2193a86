import { useQuery } from '@tanstack/react-query';

import { Page } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';

const viewsQuery = {
	queryKey: ['lateViews'],
	queryFn: () => import('./lateViews'),
	structuralSharing: false,
	gcTime: Infinity,
};

/**
 * A view that the first screen does not need. They all arrive as one file, so once any of them has
 * loaded, every screen works offline. An `unseen` view draws nothing while it waits.
 */
export function lateView(name, { unseen = false } = {}) {
	return function LateView(props) {
		const views = useQuery(viewsQuery);
		const View = views.data?.[name];
		if (View) return <View {...props} />;
		return unseen ? null : (
			<Page>
				<Loaded query={views} />
			</Page>
		);
	};
}
