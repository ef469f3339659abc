import { limits } from '@lectern/domain';
import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from './errors';

/** Runs a body parser and words its failure for the client. */
function reading(parser: RequestHandler, explain: (error: Error) => ApiError): RequestHandler {
  return (req, res, next) =>
    parser(req, res, (error?: unknown) => next(error instanceof Error ? explain(error) : error));
}

export const readJson = reading(express.json({ limit: limits.bodyBytes }), (error) =>
  'type' in error && error.type === 'entity.too.large'
    ? new ApiError('too_large', `A request holds at most ${limits.bodyBytes} bytes.`)
    : new ApiError('invalid_request', 'The body is not valid JSON in UTF-8.'),
);

export function readPhoto(field: string): RequestHandler {
  const upload = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: limits.photoBytes, files: 1, fields: 4, fieldSize: 1024, parts: 8 },
  });
  return reading(upload.single(field), (error) =>
    error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('too_large', `A photo holds at most ${limits.photoBytes} bytes.`)
      : new ApiError('invalid_request', `Send one file, in the multipart field "${field}".`),
  );
}
