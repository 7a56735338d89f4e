import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** A loopback proxy to PostgreSQL that a test can stop and start, leaving the real server alone. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  const proxy = createServer(downstream => {
    const upstream = connect(upstreamAddress);
    for (const socket of [downstream, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
    }
    downstream.pipe(upstream).pipe(downstream);
  });
  const listen = listenPort => once(proxy.listen(listenPort, '127.0.0.1'), 'listening');
  await listen(0);
  const proxyPort = proxy.address().port;
  const credentials = new URLSearchParams({ user, password: password ?? '' });

  return {
    url: `postgresql://127.0.0.1:${proxyPort}/${database}?${credentials}`,
    start: () => listen(proxyPort),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
