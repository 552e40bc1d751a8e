import morgan from 'morgan'

// Every open app reads and syncs every few seconds, which would bury everything else.
const isRoutine = (req, res) =>
  res.statusCode < 400 && (req.path === '/sync' || ['GET', 'HEAD', 'OPTIONS'].includes(req.method))

// The path alone: no header, query or body, so no token, password or note.
const line = (tokens, req, res) =>
  [
    tokens.date(req, res, 'iso'),
    req.method,
    req.originalUrl.split('?')[0].slice(0, 200),
    tokens.status(req, res) ?? 'aborted',
    `${tokens['total-time'](req, res, 0) ?? '-'} ms`,
  ].join(' ')

export const requestLog = (log) =>
  morgan(line, { skip: isRoutine, stream: { write: (text) => log(text.trimEnd()) } })
