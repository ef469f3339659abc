import { MB } from '../../input/read-file';

/** What `publish` accepts. docs/publishing.md lists the same figures. */
export const publishLimits = {
  courseFileBytes: 50 * MB,
  /** Enough for every class of a very large course to repeat one YAML anchor. */
  aliasUses: 20_000,
  catalogueBytes: 200 * MB,
  captionsBytes: 2 * MB,
  summaryBytes: 10 * MB,
  imageBytes: 5 * MB,
  /** With its images. A class travels as one answer and is stored as one row. */
  preparedSummaryBytes: 10 * MB,
  summaryDepth: 400,
  videoBytes: 100_000 * MB,
  keyCharacters: 100,
  titleCharacters: 250,
  textCharacters: 20_000,
} as const;
