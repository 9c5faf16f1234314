import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, parse } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { LIMITS } from '@/constants/limits';
import colors from '@/design/colors.json';

import {
  extractMatches,
  kotlinDeclarations,
  kotlinSources,
  listFilePaths,
  MODULE_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
} from './nativeSources';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'constants',
  'design',
  'modules',
  'plugins',
];

const temporaryProject = mkdtempSync(join(tmpdir(), 'ohalso-prebuild-'));
const androidDirectory = join(temporaryProject, 'android');
const appSourceDirectory = join(androidDirectory, 'app/src/main');
const generatedResourceDirectory = join(androidDirectory, 'ohalso-res');
const shortcutsPath = join(appSourceDirectory, 'res/xml/ohalso_shortcuts.xml');
const moduleManifestPath = join(MODULE_SOURCE_DIRECTORY, 'AndroidManifest.xml');

type Manifest = AndroidConfig.Manifest.AndroidManifest;
let appManifest: Manifest;
let moduleManifest: Manifest;

function runExpoScript(script: string, scriptArguments: string[]) {
  const scriptPath = join(PROJECT_DIRECTORY, 'node_modules/expo/bin', script);
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: temporaryProject,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function getApplication({ manifest }: Manifest) {
  return manifest.application![0]!;
}

/** The attributes of every activity, service and receiver. */
function listComponents(...manifests: Manifest[]) {
  return manifests
    .map(getApplication)
    .flatMap(({ activity = [], service = [], receiver = [] }) => [
      ...activity,
      ...service,
      ...receiver,
    ])
    .map((component) => component.$ as Record<string, string>);
}

function getSimpleName(component: Record<string, string>) {
  return component['android:name']!.split('.').at(-1);
}

function listComponentNames(attribute: string, value: string) {
  return listComponents(appManifest, moduleManifest)
    .filter((component) => component[attribute] === value)
    .map(getSimpleName)
    .sort();
}

function listModuleResourcePaths() {
  return [join(MODULE_SOURCE_DIRECTORY, 'res'), generatedResourceDirectory].flatMap(listFilePaths);
}

/** The resources that a file defines, as `type/name`. */
function listDefinedResources(path: string) {
  const directoryName = basename(dirname(path));
  // A value needs a definition without qualifiers, or it is missing on some devices.
  if (directoryName.startsWith('values-')) return [];
  if (directoryName === 'values') return extractMatches(readText(path), /<(\w+) name="(\w+)"/g);
  const viewIds =
    directoryName === 'layout' ? extractMatches(readText(path), /@\+(id)\/(\w+)/g) : [];
  return [`${directoryName.split('-')[0]}/${parse(path).name}`, ...viewIds];
}

function findUndefinedResources(references: string[]) {
  const definedResources = new Set(listModuleResourcePaths().flatMap(listDefinedResources));
  return references.filter((reference) => !definedResources.has(reference));
}

function getThemeColor(theme: 'light' | 'dark', token: keyof typeof colors.light) {
  return colors.palette[colors[theme][token] as keyof typeof colors.palette];
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, input), join(temporaryProject, input), { recursive: true });
  }
  symlinkSync(
    join(PROJECT_DIRECTORY, 'node_modules'),
    join(temporaryProject, 'node_modules'),
    'junction',
  );
  runExpoScript('cli', ['prebuild', '--platform', 'android', '--no-install']);

  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  appManifest = await readAndroidManifestAsync(join(appSourceDirectory, 'AndroidManifest.xml'));
  moduleManifest = await readAndroidManifestAsync(moduleManifestPath);
}, 180_000);

afterAll(() => rmSync(temporaryProject, { recursive: true, force: true }));

describe('the manifests', () => {
  test('name only Kotlin classes that exist', () => {
    const classNames = listComponents(moduleManifest).map((component) => component['android:name']);
    expect(kotlinDeclarations).toEqual(expect.arrayContaining(classNames));
  });

  test('declare every Kotlin component', () => {
    const pattern =
      /^class (\w+) :\s+(?:Activity|Service|TileService|BroadcastReceiver|AppWidgetProvider|NotificationsService)\(/gm;
    expect(listComponents(moduleManifest).map(getSimpleName).sort()).toEqual(
      extractMatches(kotlinSources.join('\n'), pattern).sort(),
    );
  });

  test('request exactly the permissions that the app needs', () => {
    const permissions = [appManifest, moduleManifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
    expect([...new Set(permissions)].sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('declare only microphone foreground services', () => {
    const serviceTypes = listComponents(appManifest, moduleManifest)
      .filter((component) => 'android:foregroundServiceType' in component)
      .map((component) => [getSimpleName(component), component['android:foregroundServiceType']]);
    expect(Object.fromEntries(serviceTypes)).toEqual({
      AudioRecordingService: 'microphone',
      RecorderService: 'microphone',
    });
  });

  test('export only the launcher activity, the share target and the tile', () => {
    const exportedComponents = listComponents(appManifest, moduleManifest).filter(
      (component) => component['android:exported'] !== 'false',
    );
    expect(exportedComponents.map(getSimpleName).sort()).toEqual([
      'MainActivity',
      'RecordTileService',
      'ShareActivity',
    ]);
  });

  test('let only the system bind the tile', () => {
    expect(
      listComponentNames('android:permission', 'android.permission.BIND_QUICK_SETTINGS_TILE'),
    ).toEqual(['RecordTileService']);
  });

  test('show only the recording overlay over the lock screen', () => {
    expect(listComponentNames('android:showWhenLocked', 'true')).toEqual(['RecordActivity']);
  });

  test.each(['MainActivity', 'RecordActivity', 'TypeActivity'])(
    'keep %s from being recreated when a keyboard connects',
    (activityName) => {
      const activity = listComponents(appManifest, moduleManifest).find(
        (component) => getSimpleName(component) === activityName,
      );
      expect(activity?.['android:configChanges']?.split('|')).toEqual(
        expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
      );
    },
  );

  test('disable system backup', () => {
    expect(getApplication(appManifest).$['android:allowBackup']).toBe('false');
  });

  test('use the data extraction rules of the module', () => {
    const rules = [appManifest, moduleManifest].map(
      (manifest) => getApplication(manifest).$['android:dataExtractionRules'],
    );
    expect(rules).toEqual([undefined, '@xml/ohalso_data_extraction_rules']);
  });

  test('allow cleartext traffic, for a model on the local network', () => {
    expect(getApplication(appManifest).$['android:usesCleartextTraffic']).toBe('true');
  });

  test('register only the ohalso scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(appManifest)).toEqual(['ohalso']);
  });
});

describe('the resources', () => {
  test('are well-formed XML', async () => {
    for (const path of listModuleResourcePaths().filter((file) => file.endsWith('.xml'))) {
      await expect(XML.parseXMLAsync(readText(path)), path).resolves.toBeTruthy();
    }
  });

  test('define every resource and view id that Kotlin refers to', () => {
    const references = extractMatches(kotlinSources.join('\n'), /\bR\.(\w+)\.(\w+)/g);
    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('define every resource that XML refers to', () => {
    const xml = [moduleManifestPath, shortcutsPath, ...listModuleResourcePaths()]
      .filter((path) => path.endsWith('.xml'))
      .map((path) => readText(path));
    const references = extractMatches(xml.join('\n'), /@(\w+)\/(\w+)/g);
    expect(findUndefinedResources(references)).toEqual([]);
  });

  test.each(['small', 'wide'])(
    'build the %s widget from views that RemoteViews supports',
    (kind) => {
      const layout = readText(MODULE_SOURCE_DIRECTORY, `res/layout/ohalso_widget_${kind}.xml`);
      const supportedViews = ['FrameLayout', 'LinearLayout', 'ImageButton', 'TextView'];
      expect(supportedViews).toEqual(expect.arrayContaining(extractMatches(layout, /<([\w.]+)/g)));
    },
  );

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ] as const)('have the colours of the %s theme', (theme, directory) => {
    expect(readText(generatedResourceDirectory, directory, 'colors.xml')).toContain(
      `"ohalso_surface_muted">${getThemeColor(theme, 'surfaceMuted')}<`,
    );
    expect(readText(appSourceDirectory, 'res', directory, 'colors.xml')).toContain(
      `"splashscreen_background">${getThemeColor(theme, 'page')}<`,
    );
  });

  test('have the limits of the TypeScript', () => {
    expect(readText(generatedResourceDirectory, 'values/limits.xml')).toContain(
      `"ohalso_max_recording_ms">${LIMITS.maxRecordingMs}<`,
    );
  });
});

describe('the launcher shortcuts', () => {
  test('are attached to the launcher activity', () => {
    expect(AndroidConfig.Manifest.getMainActivityOrThrow(appManifest)).toMatchObject({
      'meta-data': [
        {
          $: {
            'android:name': 'android.app.shortcuts',
            'android:resource': '@xml/ohalso_shortcuts',
          },
        },
      ],
    });
  });

  test('target declared activities', () => {
    const targets = extractMatches(readText(shortcutsPath), /targetClass="(.+?)"/g);
    const classNames = listComponents(moduleManifest).map((component) => component['android:name']);
    expect(classNames).toEqual(expect.arrayContaining(targets));
  });

  test('use the action that Kotlin maps to the shortcut source', () => {
    const [prefix] = extractMatches(kotlinSources.join('\n'), /ACTION_PREFIX = "(.+)"/g);
    const actions = extractMatches(readText(shortcutsPath), /android:action="(.+?)"/g);
    expect(actions).toEqual([`${prefix}SHORTCUT`, `${prefix}SHORTCUT`]);
  });
});

describe('the main activity', () => {
  const readMainActivity = () =>
    readText(appSourceDirectory, 'java/com/ohalso/app/MainActivity.kt');

  test('passes key events to a function that the module declares', () => {
    const pattern = /fun dispatchKeyEvent\(.+ =\s+([\w.]+)\.(\w+)\(this, event\)/g;
    const [objectName, functionName] = extractMatches(readMainActivity(), pattern)[0]!.split('/');
    const objectPath = `java/${objectName!.replaceAll('.', '/')}.kt`;
    expect(readText(MODULE_SOURCE_DIRECTORY, objectPath)).toContain(
      `fun ${functionName}(activity: Activity, event: KeyEvent): Boolean`,
    );
  });

  test('installs the focus ring with a function that the module declares', () => {
    const pattern = /super\.onAttachedToWindow\(\)\s+([\w.]+)\(this\)/g;
    const [functionName] = extractMatches(readMainActivity(), pattern);
    expect(kotlinDeclarations).toContain(functionName);
  });
});

describe('the Gradle project', () => {
  test('autolinks the module class', () => {
    const output = runExpoScript('autolinking', ['resolve', '--platform', 'android', '--json']);
    const [className] = extractMatches(output, /"(com\.ohalso\.[\w.]+)"/g);
    expect(kotlinDeclarations).toContain(className);
  });

  test('embeds the licences as an asset', () => {
    expect(readText(appSourceDirectory, 'assets/licenses.json')).toBe(
      readText(PROJECT_DIRECTORY, 'assets/licenses.json'),
    );
  });

  test.each(['androidx.room.RoomDatabase', 'androidx.work.InputMerger'])(
    'keeps the constructor of each %s, which WorkManager calls by reflection',
    (className) => {
      expect(readText(MODULE_DIRECTORY, 'android/proguard-rules.pro')).toContain(
        `-keep class * extends ${className} {\n  <init>();`,
      );
    },
  );

  test('is configured to remove debug logging, which holds transcripts, from a release', () => {
    expect(readText(androidDirectory, 'gradle.properties')).toContain(
      'android.enableMinifyInReleaseBuilds=true',
    );
    // R8 applies -assumenosideeffects only when it optimizes.
    expect(readText(androidDirectory, 'app/build.gradle')).toContain(
      'proguard-android-optimize.txt',
    );
    expect(readText(MODULE_DIRECTORY, 'android/proguard-rules.pro')).toMatch(
      /-assumenosideeffects class android\.util\.Log \{[^}]* d\(\.\.\.\);/,
    );
  });
});
