import { findUnreviewedPermissions } from './androidPermissions';

const LIBRARY_MANIFEST = '<manifest><uses-permission android:name="CAMERA" /></manifest>';

describe('findUnreviewedPermissions', () => {
  it('reports a permission that only a library declares', () => {
    expect(findUnreviewedPermissions('<manifest />', [LIBRARY_MANIFEST])).toEqual(['CAMERA']);
  });

  it('accepts a permission that the app removes', () => {
    const appManifest = '<manifest><uses-permission android:name="CAMERA" tools:node="remove" /></manifest>';

    expect(findUnreviewedPermissions(appManifest, [LIBRARY_MANIFEST])).toEqual([]);
  });
});
