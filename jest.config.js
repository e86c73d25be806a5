// Libraries that ship only ES modules or uncompiled source.
const COMPILED_BY_BABEL = [
    '@?expo',
    '@?react-native',
    '@react-navigation',
    '@preeternal',
    '@shopify',
    'content-disposition',
    'linkify-it',
    'mediabunny',
    'mime',
    'pretty-bytes',
    'uc.micro',
]

const describeProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.js', `**/*.test.${platform}.js`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/fake/install.js'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
        ],
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${COMPILED_BY_BABEL.join('|')})`,
        '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
})

export default { projects: ['android', 'ios'].map(describeProject), testTimeout: 60_000 }
