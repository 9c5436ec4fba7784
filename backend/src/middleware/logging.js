import { pinoHttp } from 'pino-http';

// Logs name what they keep: headers hold tokens, and a database error holds its query's values.

export const describeError = ({ name, message, stack }) => ({ name, message, stack });

export const logRequests = (logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      err: describeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
