export const SOUND_HEADER_BYTES = 7

const AAC_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000, 7350]
const MPEG_RATES = [44_100, 48_000, 32_000]
const MPEG_RATE_DIVISORS = [4, NaN, 2, 1]
const MPEG_1_LAYER_2_KBPS = [NaN, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384]
const MPEG_1_LAYER_3_KBPS = [NaN, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
const MPEG_2_KBPS = [NaN, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
const AC3_RATES = [48_000, 44_100, 32_000]
const AC3_KBPS = [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384, 448, 512, 576, 640]
const EAC3_BLOCK_COUNTS = [1, 2, 3, 6]
const NEWEST_AC3_VERSION = 10

function readAdts(bytes, at) {
    // MP4 holds one block a frame, and nothing short of decoding finds where a second block starts.
    if ((bytes[at + 6] & 3) !== 0) {
        return null
    }
    return {
        codec: 'aac',
        size: ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5),
        wrapperBytes: bytes[at + 1] & 1 ? 7 : 9,
        sampleCount: 1024,
        sampleRate: AAC_RATES[(bytes[at + 2] >> 2) & 15],
        layout: ((bytes[at + 2] & 0xc1) << 2) | (bytes[at + 3] >> 6),
    }
}

function readMpeg(bytes, at) {
    const version = (bytes[at + 1] >> 3) & 3
    const layer = 4 - ((bytes[at + 1] >> 1) & 3)
    if (layer !== 2 && layer !== 3) {
        return null
    }
    const isMpeg1 = version === 3
    const mpeg1Kbps = layer === 2 ? MPEG_1_LAYER_2_KBPS : MPEG_1_LAYER_3_KBPS
    const kbps = (isMpeg1 ? mpeg1Kbps : MPEG_2_KBPS)[bytes[at + 2] >> 4]
    const sampleCount = isMpeg1 || layer === 2 ? 1152 : 576
    const sampleRate = MPEG_RATES[(bytes[at + 2] >> 2) & 3] / MPEG_RATE_DIVISORS[version]
    const size = Math.floor((sampleCount * kbps * 125) / sampleRate) + ((bytes[at + 2] >> 1) & 1)
    return { codec: 'mp3', size, wrapperBytes: 0, sampleCount, sampleRate, layout: bytes[at + 3] >> 6 === 3 ? 1 : 2 }
}

function readAc3(bytes, at) {
    const sampleRate = AC3_RATES[bytes[at + 4] >> 6]
    const kbps = AC3_KBPS[(bytes[at + 4] & 0x3f) >> 1]
    const wordCount = Math.floor((kbps * 96_000) / sampleRate) + (sampleRate === 44_100 ? bytes[at + 4] & 1 : 0)
    return { codec: 'ac3', size: 2 * wordCount, wrapperBytes: 0, sampleCount: 1536, sampleRate, layout: bytes[at + 6] >> 5 }
}

function readEac3(bytes, at) {
    const isExtra = bytes[at + 2] >> 6 === 1 || (bytes[at + 2] & 0x38) !== 0
    return {
        codec: 'eac3',
        size: 2 * ((((bytes[at + 2] & 7) << 8) | bytes[at + 3]) + 1),
        wrapperBytes: 0,
        sampleCount: isExtra ? 0 : 256 * EAC3_BLOCK_COUNTS[(bytes[at + 4] >> 4) & 3],
        sampleRate: AC3_RATES[bytes[at + 4] >> 6],
        layout: bytes[at + 4] & 15,
    }
}

function readAnyHeader(bytes, at) {
    if (bytes[at] === 0xff && bytes[at + 1] >= 0xe0) {
        return (bytes[at + 1] & 0xf6) === 0xf0 ? readAdts(bytes, at) : readMpeg(bytes, at)
    }
    if (bytes[at] === 0x0b && bytes[at + 1] === 0x77) {
        return bytes[at + 5] >> 3 > NEWEST_AC3_VERSION ? readEac3(bytes, at) : readAc3(bytes, at)
    }
    return null
}

/**
 * The header of the AAC, MP3, AC-3 or E-AC-3 frame at an offset, or null. `layout` changes when the decoder must be set
 * up anew. A frame of no samples holds further channels of the one before it.
 */
export function readSoundHeader(bytes, at) {
    const header = at + SOUND_HEADER_BYTES <= bytes.length ? readAnyHeader(bytes, at) : null
    return header?.sampleRate > 0 && header.size > header.wrapperBytes ? header : null
}
