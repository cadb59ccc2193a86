import { useEffect, useRef, useState } from 'react';

/**
 * Lets a task wait for the user. `ask(question)` resolves to what `answer` is given, or to 'cancel'
 * if the screen closes first.
 */
export function useQuestion() {
	const [question, setQuestion] = useState(null);
	const resolve = useRef(null);
	const closed = useRef(false);

	useEffect(() => {
		closed.current = false;
		return () => {
			closed.current = true;
			resolve.current?.('cancel');
		};
	}, []);

	return {
		question,
		ask: (asked) =>
			new Promise((settle) => {
				if (closed.current) return settle('cancel');
				resolve.current = settle;
				return setQuestion(asked);
			}),
		answer(choice) {
			setQuestion(null);
			resolve.current(choice);
		},
	};
}
