/** As much of a JPEG as tells its type and size, padded to a length. */
export function jpegOf(uri: string, side: number, length: number): Buffer {
  const bytes = Buffer.alloc(length, uri);
  bytes.write(`ffd8ffe00002ffc0001108${side.toString(16).padStart(4, '0').repeat(2)}03`, 'hex');
  return bytes;
}
