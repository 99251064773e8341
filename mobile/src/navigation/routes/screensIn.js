/**
 * Gives the `load` of each screen that one module exports. The web loads at the start whatever two
 * `import()`s share, so a feature's screens have one between them.
 */
export const screensIn = (importModule) => (name) => async () => ({
  default: (await importModule())[name],
});
