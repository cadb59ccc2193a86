// Runs the tests that handle dates again, as far east and west of Greenwich as users live.
import { execSync } from 'node:child_process';

const ZONES = { 'UTC+14': 'Pacific/Kiritimati', 'UTC−8': 'America/Los_Angeles' };
const TESTS = 'lib/ schemas/ hooks/ __tests__/forms';

for (const [offset, TZ] of Object.entries(ZONES)) {
	console.log(`Date tests at ${offset}`);
	execSync(`npx jest --selectProjects node ios -- ${TESTS}`, {
		stdio: 'inherit',
		env: { ...process.env, TZ },
	});
}
