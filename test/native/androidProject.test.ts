import { readdirSync, readFileSync } from 'node:fs';
import { load } from 'cheerio';
import { API_KEY_HEADER } from '../../src/api/mlit/endpoints';
import { darkColors, lightColors } from '../../src/theme/colors';

const MAIN_DIRECTORY = 'android/app/src/main';

function loadXml(path) {
  return load(readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8'), { xml: true });
}

function listAttributes(selection, name) {
  return selection.toArray().map((element) => element.attribs[name]);
}

const selectInManifest = loadXml('AndroidManifest.xml');
const application = selectInManifest('application');
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

describe('Android project', () => {
  it('requests only the network permissions', () => {
    const permissions = selectInManifest('uses-permission').filter(
      (_index, { attribs }) => !attribs['tools:node'],
    );

    expect(listAttributes(permissions, 'android:name')).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(application.attr('android:allowBackup')).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (transport) => {
    const selectInRules = loadXml(`res/${application.attr('android:dataExtractionRules').slice(1)}.xml`);

    expect(listAttributes(selectInRules(`${transport} > exclude`), 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application.attr('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
  });

  it('uses the debug key for the debug build type only', () => {
    expect(buildScript.match(/\w+(?= \{\s+signingConfig signingConfigs\.debug)/g)).toEqual(['debug']);
  });

  it("applies react-native-config's build script", () => {
    expect(buildScript).toMatch(/^apply from: .*dotenv\.gradle"$/m);
  });

  it("sets react-native-screens' fragment factory before super.onCreate", () => {
    const source = readFileSync(`${MAIN_DIRECTORY}/java/app/sumikurabe/MainActivity.kt`, 'utf8');

    expect(source).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  it("names the client's API key header in the redirect interceptor", () => {
    const source = readFileSync(`${MAIN_DIRECTORY}/java/app/sumikurabe/ApiKeyInterceptor.kt`, 'utf8');

    expect(source).toContain(`API_KEY_HEADER = "${API_KEY_HEADER}"`);
  });

  it.each([
    ['values', 'Sumikurabe'],
    ['values-ja', '住みくらべ'],
  ])('names the app in %s', (directory, expected) => {
    expect(loadXml(`res/${directory}/strings.xml`)('[name=app_name]').text()).toBe(expected);
  });

  it.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])("launches on the theme's page colour in %s", (directory, colors) => {
    expect(loadXml(`res/${directory}/colors.xml`)('[name=page]').text()).toBe(colors.page);
  });

  it('has a file for every drawable, mipmap and xml resource that it references', () => {
    const paths = readdirSync(MAIN_DIRECTORY, { recursive: true });
    const resourceNames = paths.map((path) => path.replace(/^res\/([a-z]+)[^/]*\/(\w+)\..*/, '@$1/$2'));
    const references = paths
      .filter((path) => path.endsWith('.xml') && !path.includes('rn_edit_text_material'))
      .flatMap(
        (path) =>
          readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8').match(/@(drawable|mipmap|xml)\/\w+/g) ?? [],
      );

    expect(resourceNames).toEqual(expect.arrayContaining(['@mipmap/ic_launcher_monochrome', ...references]));
  });

  it.each(readdirSync('src/assets/fonts'))('contains an identical copy of %s', (fileName) => {
    const linkedFont = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);

    expect(linkedFont.equals(readFileSync(`src/assets/fonts/${fileName}`))).toBe(true);
  });
});
