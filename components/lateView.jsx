import * as views from './lateViews';

/** A view that the first screen does not need. A phone has it in its bundle; the web loads it. */
export const lateView = (name) => {
	return function LateView(props) {
		// eslint-disable-next-line import/namespace -- the route names the view
		const View = views[name];
		return <View {...props} />;
	};
};
