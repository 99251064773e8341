// The tests have a bundle of their own, so that they never change the park that a build carries.
jest.mock('../../../park-bundle/lists', () => jest.requireActual('../../../dist/test-park/lists'), {
  virtual: true,
});

// Only Metro can turn a file into an asset, so here an asset is its name.
jest.mock(
  '../../../park-bundle/files',
  () => {
    const files = Object.entries(jest.requireActual('../../../dist/test-park/files').default);
    return Object.fromEntries(
      files.map(([name, load]) => [name, name.endsWith('.json') ? load : () => ({ uri: name })]),
    );
  },
  { virtual: true },
);

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: ({ uri }) => ({ downloadAsync: async () => ({ localUri: `file:///app/${uri}` }) }),
  },
}));
