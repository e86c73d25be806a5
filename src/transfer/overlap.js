import { KIB } from '../constant.js'

// A request that carries on from bytes we hold starts a little early and must repeat them. That catches what headers
// cannot: a file changed without a sign, a server that mislabels ranges, and a write torn by a power cut.

export const OVERLAP_BYTES = 4 * KIB

/** Small requests get a small overlap, which keeps the cost under half a percent. */
export const overlapBytesFor = (requestBytes) => Math.min(OVERLAP_BYTES, Math.floor(requestBytes / 256))

/** The last bytes of a piece, as `{ start, bytes }`. Its first is left out: any server can repeat a reply from its start. */
export async function readOverlap(files, piece, byteCount) {
    const start = Math.min(piece.end, Math.max(piece.start + 1, piece.end - byteCount))
    const bytes = start < piece.end ? await files.read(piece.ref, start - piece.start, piece.end - start) : new Uint8Array()
    return { start, bytes }
}

export const repeats = (overlap, position, bytes) =>
    bytes.every((byte, index) => byte === overlap.bytes[position - overlap.start + index])
