import { findToolingSources } from './bundleSources';

describe('findToolingSources', () => {
  it.each([
    'dev/sampleData.ts',
    'test/factories.ts',
    'src/utils/text.test.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', (path) => {
    expect(findToolingSources([`/project/${path}`], '/project')).toEqual([path]);
  });

  it("accepts application code and a library's own dev directory", () => {
    const sources = ['__prelude__', '/project/src/App.tsx', '/project/node_modules/library/dev/index.js'];

    expect(findToolingSources(sources, '/project')).toEqual([]);
  });
});
