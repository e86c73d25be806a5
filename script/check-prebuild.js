import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import configPlugins from 'expo/config-plugins.js'

const { Manifest } = configPlugins.AndroidConfig

const PROJECT = path.join(import.meta.dirname, '..')
const INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugin']
const ANDROID = 'android/app/src/main'
const IOS = 'ios/Tributary'

// Prebuild runs in a copy, so that a developer's own android/ and ios/ stay as they are.
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'tributary-prebuild-'))
const read = (file, root = copy) => fs.readFileSync(path.join(root, file), 'utf8')
const readPlist = (file) => read(file).replace(/>\s+</g, '><')
const readManifest = (file = path.join(copy, ANDROID, 'AndroidManifest.xml')) => Manifest.readAndroidManifestAsync(file)
const nameOf = (element) => element.$['android:name']

function run(...args) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
    return execFileSync('npx', args, { cwd: copy, env, encoding: 'utf8' })
}

function assertHolds(text, ...parts) {
    parts.forEach((part) => assert.ok(text.includes(part), `Missing: ${part}`))
}

function listLibraryManifests() {
    return Object.keys(JSON.parse(read('package-lock.json', PROJECT)).packages)
        .filter(Boolean)
        .map((folder) => path.join(PROJECT, folder, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => fs.existsSync(file) && fs.readFileSync(file, 'utf8').includes('<uses-permission'))
}

before(() => {
    INPUTS.forEach((name) => fs.cpSync(path.join(PROJECT, name), path.join(copy, name), { recursive: true }))
    fs.symlinkSync(path.join(PROJECT, 'node_modules'), path.join(copy, 'node_modules'), 'junction')
    run('expo', 'prebuild', '--no-install')
})

after(() => fs.rmSync(copy, { recursive: true, force: true }))

test('Android ends up with the permissions of app.json and no others, and the docs explain each', async () => {
    const manifests = await Promise.all([readManifest(), ...listLibraryManifests().map((file) => readManifest(file))])
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'])
    const blocked = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(nameOf)
    const merged = new Set(entries.map(nameOf).filter((name) => !blocked.includes(name)))
    const { permissions } = JSON.parse(read('app.json')).expo.android
    assert.deepEqual(merged, new Set(permissions))
    assertHolds(read('docs/phone.md', PROJECT), ...permissions.map((name) => `\`${name.split('.').pop()}\``))
})

test('Android allows plain http, makes no backups and declares the service', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readManifest())
    const service = application.service.find((element) => nameOf(element) === 'app.notifee.core.ForegroundService')
    assert.equal(application.$['android:usesCleartextTraffic'], 'true')
    assert.equal(application.$['android:allowBackup'], 'false')
    assert.equal(service.$['android:foregroundServiceType'], 'dataSync')
})

test('Android sends shares, file links and our own scheme to the one window', async () => {
    const activity = Manifest.getMainActivityOrThrow(await readManifest())
    const routes = activity['intent-filter'].flatMap(({ action, data = [] }) =>
        data.flatMap(({ $ }) => Object.values($).map((value) => `${nameOf(action[0]).split('.').pop()} ${value}`)),
    )
    assertHolds(routes, 'SEND text/plain', 'VIEW tributary', 'VIEW https', 'VIEW video/*', 'VIEW .*\\\\.zip')
    assertHolds(read(`${ANDROID}/res/values/strings.xml`), 'share_into_scheme')
    assert.equal(activity.$['android:launchMode'], 'singleTask')
    assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize')
})

test('Android installs our HTTP client before React Native loads', () => {
    const application = read(`${ANDROID}/java/app/tributary/downloads/MainApplication.kt`)
    const client = read(`${ANDROID}/java/tributary/DownloadClient.kt`)
    const markersIn = (source) => source.match(/tributary-[a-z-]+/g)
    assert.match(application, /tributary\.DownloadClient\.install\(\)\s+loadReactNative\(this\)/)
    assertHolds(client, 'OkHttpClientProvider.createClientBuilder()', 'listOf(Protocol.HTTP_1_1)')
    assert.deepEqual(markersIn(client), markersIn(read('src/device/http.js', PROJECT)))
})

test('Android rejects the URL prefix that Expo maps to local files', () => {
    const client = read(`${ANDROID}/java/tributary/DownloadClient.kt`)
    const expoInterceptor = read('node_modules/expo/android/src/main/java/expo/modules/fetch/OkHttpFileUrlInterceptor.kt')
    const [, expectedPrefix] = /fakeHttpUrlPrefix = (".+")/.exec(expoInterceptor)
    assertHolds(client, `LOCAL_FILE_URL_PREFIX = ${expectedPrefix}`, '.addInterceptor(LocalFileUrlInterceptor)')
})

test('Android links the SD card module', () => {
    assertHolds(
        run('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'),
        'tributary.sdcard.SdCardModule',
    )
})

test('Android has a larger store, and every form of the icon', () => {
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m)
    assertHolds(read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`), '<foreground', '<monochrome')
    assertHolds(
        fs.readdirSync(path.join(copy, ANDROID, 'res/drawable-xxhdpi')),
        'notification_icon.png',
        'splashscreen_logo.png',
    )
})

test('iOS sets up the session and the backups before React Native starts', () => {
    const delegate = read(`${IOS}/AppDelegate.swift`)
    assert.match(delegate, /prepareForDownloads\(\)\s+let delegate = ReactNativeDelegate\(\)/)
    assertHolds(delegate, 'httpMaximumConnectionsPerHost', 'excludeFromBackups(.applicationSupportDirectory)')
})

test('iOS adopts the scene life cycle, which the iOS 27 SDK requires at launch', () => {
    assertHolds(read(`${IOS}/AppDelegate.swift`), 'ExpoReactNativeFactoryProvider')
    assertHolds(readPlist(`${IOS}/Info.plist`), '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>')
})

test('iOS shares Documents, allows plain http and explains what it asks for', () => {
    assertHolds(
        readPlist(`${IOS}/Info.plist`),
        '<key>UIFileSharingEnabled</key><true/>',
        '<key>LSSupportsOpeningDocumentsInPlace</key><true/>',
        // Beside any narrower exception, iOS ignores this one.
        '<dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
        '<key>NSFaceIDUsageDescription</key><string>Tributary',
        '<key>NSLocalNetworkUsageDescription</key><string>Tributary',
        '<key>UIUserInterfaceStyle</key><string>Dark</string>',
        '<string>processing</string>',
        '<string>tributary</string>',
        '<key>ExpoShareIntoAppGroupId</key>',
    )
})

test('iOS is entitled to the app group of its share extension, and not to push', () => {
    const keys = read(`${IOS}/Tributary.entitlements`).match(/(?<=<key>)[^<]+/g)
    assert.deepEqual(keys, ['com.apple.security.application-groups'])
})

for (const library of ['expo', 'react-native-notify-kit', 'react-native-webview']) {
    test(`the patch to ${library} is applied, to source that the build compiles`, () => {
        const { version } = JSON.parse(read(`node_modules/${library}/package.json`))
        const [, ...changes] = read(`patches/${library}+${version}.patch`, PROJECT).split(/^\+\+\+ b\//m)
        assert.notEqual(changes.length, 0)
        for (const change of changes) {
            assertHolds(read(change.split('\n')[0]), ...change.match(/(?<=^\+).+/gm))
        }
        // Expo links a library's ready-made binaries in place of its source.
        const contents = fs.readdirSync(path.join(copy, 'node_modules', library))
        assert.ok(!contents.includes('local-maven-repo') && !contents.includes('prebuilds'))
    })
}
