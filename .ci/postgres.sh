# shellcheck shell=bash
# Source this as root on Debian. It starts a throwaway PostgreSQL on a free loopback port, exports
# TEST_DATABASE_URL, and removes the cluster through the shell's EXIT trap.

stop_test_postgres() {
	as_postgres pg_ctl --pgdata "$test_postgres_dir/data" --mode immediate --silent stop
	rm -rf "$test_postgres_dir"
}

as_postgres() {
	(cd "$test_postgres_dir" && runuser -u postgres -- "$test_postgres_bin/$1" "${@:2}")
}

start_test_postgres() {
	local port password
	if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
		apt-get update -qq || return
		DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql || return
	fi
	test_postgres_bin=$(dirname "$(compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1)")
	test_postgres_dir=$(mktemp -d /tmp/test-postgres.XXXXXX) || return
	password=$(node -p 'crypto.randomUUID()')
	port=$(node -e 'const server = net.createServer().listen(0, "127.0.0.1", () => {
		process.stdout.write(String(server.address().port));
		server.close();
	})')
	echo "$password" >"$test_postgres_dir/password"
	chown -R postgres "$test_postgres_dir" || return

	as_postgres initdb --pgdata data --auth scram-sha-256 --pwfile password \
		--encoding UTF8 --no-locale --no-sync >/dev/null || return
	trap stop_test_postgres EXIT
	as_postgres pg_ctl --pgdata "$test_postgres_dir/data" --log log --wait --silent start \
		--options "-h 127.0.0.1 -p $port -k $test_postgres_dir" || return
	export TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres"
}

start_test_postgres
