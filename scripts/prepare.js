// A packed or git-installed copy must hold the web build, and `prepare` is the one script that npm
// runs for both. npm also runs it after installing a checkout, which needs no build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const installingCheckout =
	['ci', 'install'].includes(process.env.npm_command) &&
	realpathSync(process.env.INIT_CWD) === realpathSync('.');

// To standard error, because `npm pack` prints the tarball's name on standard output.
if (!installingCheckout) execSync('npm run build:web', { stdio: ['ignore', 2, 2] });
