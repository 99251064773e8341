// Only Metro can turn a file into an asset, so here an asset is its name.
jest.mock('../../../park-bundle/files', () => {
  const files = Object.entries(jest.requireActual('../../../park-bundle/files').default);
  return Object.fromEntries(
    files.map(([name, load]) => [name, name.endsWith('.json') ? load : () => ({ uri: name })]),
  );
});

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: ({ uri }) => ({ downloadAsync: async () => ({ localUri: `file:///app/${uri}` }) }),
  },
}));
