// Longer than a server gives its requests, and shorter than a supervisor's usual 30 seconds.
const GIVE_UP_MS = 20_000;

function giveUp() {
  console.error(`The server did not stop within ${GIVE_UP_MS / 1000} seconds.`);
  process.exit(1);
}

/** On Ctrl-C or SIGTERM, waits for the server that is starting or running to stop, then exits. */
export function stopOnSignal(starting) {
  let stopping;
  const stop = () => {
    setTimeout(giveUp, GIVE_UP_MS);
    stopping ??= starting.then((server) => server.stop()).then(() => process.exit(0));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  return starting;
}
