import { once } from 'node:events';
import { createServer } from 'node:http';

import { createCalendar } from '../park/calendar.js';
import { loadPark } from '../park/loadPark.js';
import { describeProblem, ParkError } from '../park/problems.js';
import { createApp } from './app.js';
import { closeDatabase, databaseAnswers, openDatabase } from './database.js';
import { now } from './lib/clock.js';
import { SetupError } from './lib/errors.js';
import { importFolder } from './lib/importFolder.js';
import { startJobs } from './lib/jobs.js';
import { log } from './lib/log.js';
import { runtime } from './lib/runtime.js';

const DRAIN_MS = 10_000;

async function readPark(dir) {
  const park = await loadPark(dir).catch((error) => {
    throw error instanceof ParkError ? new SetupError(error.message) : error;
  });
  for (const warning of park.warnings) log.info(describeProblem(warning));
  return park;
}

async function listen(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: 65_000 }, app);
  server.listen({ host, port, backlog: 4096 });
  await once(server, 'listening').catch((error) => {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  });
  return server;
}

async function drain(server) {
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idle);
  clearTimeout(deadline);
}

/**
 * Starts one server process: every table in `routes/`, and every module in `jobs/`, whose optional
 * `prepare` runs before the first request. The demo passes its own routes, jobs and `prepare`.
 */
export async function startServer(config, extra = {}) {
  log.level = config.logLevel;
  const park = await readPark(config.parkDir);
  Object.assign(runtime, { config, park, calendar: createCalendar(park.settings, now()) });
  const routes = [
    ...(await importFolder(import.meta.resolve('./routes/'))),
    ...(extra.routes ?? []),
  ];
  const jobs = [...(await importFolder(import.meta.resolve('./jobs/'))), ...(extra.jobs ?? [])];

  let server;
  try {
    await openDatabase(config);
    await extra.prepare?.();
    for (const job of jobs) await job.prepare?.();
    server = await listen(createApp({ config, park, routes }), config);
  } catch (error) {
    await closeDatabase();
    throw error;
  }
  const stopJobs = startJobs(jobs.filter((job) => job.run));

  return {
    url: `http://${config.host}:${server.address().port}`,
    routes,
    async stop() {
      const jobsStopped = stopJobs();
      await drain(server);
      // A job that is waiting for an absent database has nothing to finish.
      if (await databaseAnswers()) await jobsStopped;
      await closeDatabase();
    },
  };
}
