import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from '../useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 59) }));

test('today moves on at each midnight', () => {
	const { result } = renderHook(useToday);
	expect(result.current).toBe('2027-01-06');
	act(() => jest.advanceTimersByTime(60 * 1000));
	expect(result.current).toBe('2027-01-07');
	act(() => jest.advanceTimersByTime(24 * 60 * 60 * 1000));
	expect(result.current).toBe('2027-01-08');
});

test('today moves on when the app returns, though no timer ran', () => {
	const { result } = renderHook(useToday);
	jest.setSystemTime(new Date(2027, 1, 1, 8));
	const [, onChange] = AppState.addEventListener.mock.lastCall;
	act(() => onChange('active'));
	expect(result.current).toBe('2027-02-01');
});
