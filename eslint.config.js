import expo from 'eslint-config-expo/flat.js'
import globals from 'globals'

const FEATURES = [
    'background',
    'browser',
    'download',
    'label',
    'private-box',
    'queue',
    'quota',
    'schedule',
    'sensor',
    'settings',
    'storage',
    'tool',
]
const SCREENS = ['page', 'comp']
const CORE = [...FEATURES, 'dispatch', 'store', 'transfer', 'file', 'input', 'locale', 'util']

const inSource = (folders) => folders.map((folder) => `./src/${folder}`)
const forbid = (importers, imported) => ({ target: inSource(importers), from: inSource(imported) })
const notOnHermes = (restriction) => ({ ...restriction, message: 'Hermes lacks it.' })

export default [
    { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', '.dev-data/', 'test-results/', 'test/fixture/'] },
    ...expo,
    { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
    {
        files: ['dev/**', 'test/**', 'script/**', 'plugin/**', '*.config.js'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['src/**', 'index.js'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        { target: ['./src', './index.js'], from: ['./dev', './test', './script'] },
                        forbid([...CORE, ...SCREENS, 'app.js', 'core.js'], ['device']),
                        forbid([...CORE, 'core.js', 'device'], SCREENS),
                        forbid([...FEATURES, ...SCREENS, 'transfer', 'file', 'app.js'], ['store', 'dispatch']),
                        forbid(['transfer', 'file', 'input', 'util', 'comp', 'device'], FEATURES),
                        forbid(['file', 'input', 'util', 'device'], ['transfer']),
                        forbid(['comp'], ['page']),
                    ],
                },
            ],
            'import/no-nodejs-modules': 'error',
            'no-restricted-globals': [
                'error',
                ...['Buffer', 'crypto', 'FinalizationRegistry'].map((name) => notOnHermes({ name })),
                { name: 'setImmediate', message: 'On Hermes it is a microtask, so it does not yield.' },
            ],
            'no-restricted-properties': [
                'error',
                ...[
                    { property: 'toSorted' },
                    { property: 'throwIfAborted' },
                    { object: 'signal', property: 'reason' },
                    { object: 'AbortSignal', property: 'any' },
                    { object: 'AbortSignal', property: 'timeout' },
                    { object: 'Object', property: 'groupBy' },
                    { object: 'Map', property: 'groupBy' },
                    { object: 'Intl', property: 'PluralRules' },
                    { object: 'Intl', property: 'RelativeTimeFormat' },
                    { object: 'Intl', property: 'ListFormat' },
                    { object: 'Intl', property: 'Segmenter' },
                ].map(notOnHermes),
            ],
        },
    },
    {
        files: ['src/{page,comp}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: [
                        {
                            name: 'react',
                            importNames: ['useEffectEvent'],
                            message: 'It is stale inside memo(): use useStableCallback.',
                        },
                        {
                            name: 'react',
                            importNames: ['startTransition', 'useTransition', 'useDeferredValue'],
                            message: 'FlashList crashes when a render is interrupted.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: [...CORE.map((folder) => `src/${folder}/**`), 'src/core.js'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: [{ name: 'valtio', message: 'The core is free of React: use valtio/vanilla.' }],
                    patterns: [{ group: ['react*', 'expo*'], message: 'The core reaches the phone through the device.' }],
                },
            ],
        },
    },
]
