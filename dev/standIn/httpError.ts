import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

/** Thrown by a route to send `body` as JSON with `status`. */
export class HttpError extends Error {
  constructor(readonly status: number, readonly body: { message: string; [key: string]: unknown }) {
    super(body.message);
  }
}

export const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  if (error instanceof HttpError) {
    response.status(error.status).json(error.body);
  } else if (error instanceof ZodError) {
    const message = error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join(', ');
    response.status(400).json({ message });
  } else {
    response.status(500).json({ message: error.message });
  }
};
