import { findDevelopmentSources } from '../../scripts/bundles/findDevelopmentSources';

const APP_SOURCES = ['/app/index.js', '/app/src/store/slices.ts'];

describe('findDevelopmentSources', () => {
  it.each(['dev/phone/index.js', 'test/fakes/FakeStorage.ts', 'scripts/detect.ts'])(
    'reports %s',
    path => {
      expect(findDevelopmentSources([...APP_SOURCES, `/app/${path}`], '/app')).toEqual([path]);
    },
  );

  it("accepts a library's own dev directory", () => {
    const sourcePaths = [...APP_SOURCES, '/app/node_modules/library/dev/index.js'];
    expect(findDevelopmentSources(sourcePaths, '/app')).toEqual([]);
  });

  it('throws when the source map does not list the entry file', () => {
    expect(() => findDevelopmentSources(APP_SOURCES, '/other')).toThrow('does not list index.js');
  });
});
