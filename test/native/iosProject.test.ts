import { readdirSync, readFileSync } from 'node:fs';
import { load } from 'cheerio';
import sharp from 'sharp';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/theme/colors';

const APP_DIRECTORY = 'ios/Sumikurabe';
const FONT_FILE_NAMES = readdirSync('src/assets/fonts');

function readAppFile(path) {
  return readFileSync(`${APP_DIRECTORY}/${path}`, 'utf8');
}

/** Returns the value elements that follow each `<key>` named `key` in a property list. */
function findValues(path, key) {
  const select = load(readAppFile(path), { xml: true });
  return select('key')
    .filter((_index, element) => select(element).text() === key)
    .next();
}

function listWords(selection) {
  return selection.text().match(/[\w.-]+/g);
}

const project = readFileSync('ios/Sumikurabe.xcodeproj/project.pbxproj', 'utf8');

describe('iOS project', () => {
  it('describes only the camera and photo library permissions', () => {
    expect(readAppFile('Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('compiles only the camera permission handler', () => {
    expect(readFileSync('ios/Podfile', 'utf8')).toContain("setup_permissions(['Camera'])");
  });

  it.each(['en', 'ja'])('localizes the display name and permission texts in %s', (language) => {
    expect(readAppFile(`${language}.lproj/InfoPlist.strings`).match(/\w+(?=" = ".+";$)/gm)).toEqual([
      'CFBundleDisplayName',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('forbids cleartext traffic to the internet', () => {
    expect(findValues('Info.plist', 'NSAllowsArbitraryLoads').prop('name')).toBe('false');
  });

  it('excludes the photo and database directories from backup at launch', () => {
    expect(readAppFile('AppDelegate.swift')).toMatch(
      /Bool \{\s+excludeUserDataFromBackup\(\).*isExcludedFromBackup = true.*\[\.documentDirectory, \.applicationSupportDirectory\]/s,
    );
  });

  it('registers the text fonts and the icon font', () => {
    expect(listWords(findValues('Info.plist', 'UIAppFonts'))).toEqual([
      ...FONT_FILE_NAMES,
      'MaterialDesignIcons.ttf',
    ]);
  });

  it.each([...FONT_FILE_NAMES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy', 'Images.xcassets'])(
    'copies %s into the app',
    (fileName) => {
      expect(project).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  it("has package.json's version in both configurations", () => {
    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });

  it('declares no collected data in the privacy manifest', () => {
    expect(findValues('PrivacyInfo.xcprivacy', 'NSPrivacyCollectedDataTypes').toString()).toBe('<array/>');
  });

  it('gives a reason for each restricted API that the app and its libraries call', () => {
    expect(readAppFile('PrivacyInfo.xcprivacy').match(/(?<=NSPrivacyAccessedAPICategory)\w+/g)).toEqual([
      'FileTimestamp',
      'UserDefaults',
      'SystemBootTime',
      'DiskSpace',
    ]);
  });

  it('has an opaque 1,024 px icon', async () => {
    const metadata = await sharp(
      `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
    ).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it("launches on the theme's page colours", () => {
    const { colors } = JSON.parse(readAppFile('Images.xcassets/Page.colorset/Contents.json'));
    const hexColors = colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    );

    expect(hexColors).toEqual([lightColors.page, darkColors.page]);
  });
});
