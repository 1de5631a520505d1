import { MAX_TABLE_FILE_BYTES } from '@palmtill/domain';
import express from 'express';
import { ApiError } from '../errors/ApiError.js';

export const FILE_CONTENT_TYPE = 'application/octet-stream';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
const MAX_NESTING_DEPTH = 16;

export const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

/** Buffers an uploaded file, unless the request is anonymous and is about to be refused. */
export const parseFileBody = express.raw({
  limit: MAX_TABLE_FILE_BYTES,
  type: (request) => Boolean(request.session && request.is(FILE_CONTENT_TYPE)),
});

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding.
function isStorable(value, depth = 0) {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return true;
  if (depth === MAX_NESTING_DEPTH) return false;
  return Object.keys(value).every((key) => isStorable(key) && isStorable(value[key], depth + 1));
}

/** Refuses text that the database cannot store, wherever the request contains it. */
export function refuseUnstorableText(request, response, next) {
  if (request.url.includes('%00') || !isStorable(request.body)) {
    throw new ApiError('INVALID_INPUT', {
      reason: `must not contain NUL, a lone surrogate or over ${MAX_NESTING_DEPTH} nested levels`,
    });
  }
  next();
}
