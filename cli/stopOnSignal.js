/** On Ctrl-C or SIGTERM, waits for the server that is starting or running to stop, then exits. */
export function stopOnSignal(starting) {
  let stopping;
  const stop = () => {
    stopping ??= starting.then((server) => server.stop()).then(() => process.exit(0));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  return starting;
}
