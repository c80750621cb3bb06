const MULTIPLIER = 31;

/** Covers every key and value without serializing `value`, which would raise the measured peak memory. */
export function calculateChecksum(value: unknown, initialChecksum = 0): number {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).reduce(
      (checksum, [key, child]) => calculateChecksum(child, calculateChecksum(key, checksum)),
      initialChecksum,
    );
  }
  const text = String(value);
  let checksum = initialChecksum;
  for (let index = 0; index < text.length; index++) {
    checksum = (checksum * MULTIPLIER + text.charCodeAt(index)) | 0;
  }
  return checksum;
}
