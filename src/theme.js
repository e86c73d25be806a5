export const color = {
    page: '#000000',
    panel: '#171717',
    raised: '#323232',
    track: '#3f3f3f',
    text: '#ebebeb',
    dim: '#a3a3a3',
    accent: '#db9e2c',
    onAccent: '#161616',
    accentDark: '#88621b',
    good: '#5fcf80',
    bad: '#ff6b5e',
    focus: '#778bff',
    scrim: '#323232b3',
}

export const font = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', heavy: 'Inter_700Bold' }

export const textSize = {
    display: { fontSize: 28, lineHeight: 34, fontFamily: font.heavy },
    title: { fontSize: 18, lineHeight: 24, fontFamily: font.strong },
    body: { fontSize: 15, lineHeight: 20, fontFamily: font.regular },
    small: { fontSize: 12, lineHeight: 16, fontFamily: font.regular },
}

export const space = { tight: 4, gap: 8, inset: 12, gutter: 16, touch: 48, radius: 6, rule: 2, widest: 720 }
