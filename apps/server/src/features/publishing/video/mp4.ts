import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { createFile, type ISOFile, Log, MP4BoxBuffer, VisualSampleEntry } from 'mp4box';
import { FileProblem } from '../../../input/findings';
import { pictureFault } from './phone-format';

export type Mp4Verdict = { kind: 'ready'; seconds: number } | { kind: 'unfit'; reason: string };

type Movie = ISOFile['moov'];
type Track = Movie['trak'];

interface TopBox {
  type: string;
  start: number;
  size: number;
}

const FIRST_BOXES = new Set(['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip']);
const METADATA_BOXES = new Set(['uuid', 'meta', 'udta']);
const MAX_TOP_BOXES = 64;
/** The index of a day-long video is about 60 MB. */
const MAX_READ_BYTES = 256 * 1024 * 1024;
const LOCATION_MARKS = ['©xyz', 'loci', 'quicktime.location', 'GPSLatitude'];
const UNIT = 0x1_0000;

// mp4box prints to the console about harmless oddities of camera files, and cannot be told not to.
Log.error = (): void => undefined;

function readAt(file: number, start: number, size: number): Buffer<ArrayBuffer> {
  const buffer = Buffer.alloc(size);
  return buffer.subarray(0, readSync(file, buffer, 0, size, start));
}

/** The first top-level boxes, from their headers alone. Empty when the file is not an MP4. */
function listTopBoxes(file: number): TopBox[] {
  const { size: fileSize } = fstatSync(file);
  const boxes: TopBox[] = [];
  let start = 0;
  while (start + 8 <= fileSize && boxes.length < MAX_TOP_BOXES) {
    const header = readAt(file, start, 16);
    const type = header.toString('latin1', 4, 8);
    if (start === 0 && !FIRST_BOXES.has(type)) break;
    let size = header.readUInt32BE(0) || fileSize - start;
    if (size === 1 && header.length === 16) size = Number(header.readBigUInt64BE(8));
    if (size < 8) break;
    if (start + size > fileSize && (type === 'mdat' || type === 'moov')) {
      throw new FileProblem('The file is cut short. Copy or export it again.');
    }
    boxes.push({ type, start, size });
    start += size;
  }
  return boxes;
}

function parseMovie(index: Buffer<ArrayBuffer>): Movie | undefined {
  const parser = createFile();
  // `appendBuffer` would also build an object for every frame.
  parser.checkBuffer(MP4BoxBuffer.fromArrayBuffer(index.buffer, 0));
  parser.parse();
  return parser.moov;
}

function trackFault(track: Track, seconds: number): string | undefined {
  const [entry, ...others] = track.mdia.minf.stbl.stsd.entries;
  if (!entry || others.length > 0) return 'its format changes part-way';
  if (!(entry instanceof VisualSampleEntry)) {
    return /^mp4a\.40\.(2|5|29)$/.test(entry.getCodec()) ? undefined : 'its sound is not AAC';
  }
  const [a, b, , c, d] = track.tkhd.matrix;
  const picture = {
    // Baseline, Main and High. Deeper or fuller colour needs a later profile.
    isPlainH264: /^avc1\.(42|4d|64)/i.test(entry.getCodec()),
    width: entry.getWidth(),
    height: entry.getHeight(),
    isRotated: a !== UNIT || d !== UNIT || b !== 0 || c !== 0,
  };
  return pictureFault(picture, seconds);
}

function judgeMovie(movie: Movie | undefined): Mp4Verdict {
  if (!movie) return unfit('its index cannot be read');
  if (movie.mvex) return unfit('it is stored in fragments');
  const seconds = movie.mvhd.duration / movie.mvhd.timescale;
  if (!Number.isFinite(seconds)) return unfit('its index gives no length');

  const kindOf = (track: Track): string => track.mdia.hdlr.handler;
  const played = movie.traks.filter((track) => ['vide', 'soun'].includes(kindOf(track)));
  const reason = played.map((track) => trackFault(track, seconds)).find(Boolean);
  if (reason) return unfit(reason);
  const kinds = movie.traks.map(kindOf).sort();
  if (!kinds.includes('vide')) return unfit('it shows no picture');
  if (!['vide', 'soun,vide'].includes(kinds.join())) return unfit('it has extra tracks');
  return { kind: 'ready', seconds };
}

function unfit(reason: string): Mp4Verdict {
  return { kind: 'unfit', reason };
}

function judge(file: number): Mp4Verdict {
  const boxes = listTopBoxes(file);
  const index = boxes.find(({ type }) => type === 'moov');
  const media = boxes.find(({ type }) => type === 'mdat');
  if (boxes[0]?.type !== 'ftyp') return unfit('it is not an MP4 file');
  if (readAt(file, 8, 4).toString('latin1') === 'qt  ') return unfit('it is a QuickTime file');
  if (!index || index.size > MAX_READ_BYTES) return unfit('its index cannot be read');
  if (!media) throw new FileProblem('The file is cut short. Copy or export it again.');

  const indexBytes = readAt(file, index.start, index.size);
  let verdict: Mp4Verdict;
  try {
    verdict = judgeMovie(parseMovie(indexBytes));
  } catch {
    verdict = unfit('its index cannot be read');
  }
  if (verdict.kind === 'unfit') return verdict;
  if (media.start < index.start) return unfit('its index is at the end, so it would start slowly');

  for (const box of [index, ...boxes.filter(({ type }) => METADATA_BOXES.has(type))]) {
    const size = Math.min(box.size, MAX_READ_BYTES);
    const bytes = box === index ? indexBytes : readAt(file, box.start, size);
    if (LOCATION_MARKS.some((mark) => bytes.includes(mark, 0, 'latin1'))) {
      return unfit('it records where it was filmed');
    }
  }
  return verdict;
}

/** Whether a file can go to phones as it is. Reads only its index, and needs no ffmpeg. */
export function inspectMp4(path: string): Mp4Verdict {
  const file = openSync(path, 'r');
  try {
    return judge(file);
  } finally {
    closeSync(file);
  }
}
