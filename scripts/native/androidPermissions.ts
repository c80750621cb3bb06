import { load } from 'cheerio';

function readPermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  return load(manifest, { xml: true })('uses-permission')
    .toArray()
    .map(({ attribs }) => ({
      name: attribs['android:name'] ?? '',
      isRemoved: attribs['tools:node'] === 'remove',
    }));
}

/** Returns the permissions that Gradle would merge in although `appManifest` neither declares nor removes them. */
export function findUnreviewedPermissions(appManifest: string, libraryManifests: string[]): string[] {
  const reviewedNames = new Set(readPermissions(appManifest).map(({ name }) => name));
  return libraryManifests
    .flatMap(readPermissions)
    .filter(({ name, isRemoved }) => !isRemoved && !reviewedNames.has(name))
    .map(({ name }) => name);
}
