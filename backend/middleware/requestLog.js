import morgan from 'morgan'

const READS = ['GET', 'HEAD', 'OPTIONS']
const POLLS_WITH_A_BODY = ['/sync', '/options/crossings']

const pathOf = (req) => req.originalUrl.split('?')[0].slice(0, 200)

// Every open app reads, syncs and checks its alerts every few seconds, and probes ask /ready as often. They would bury the rest.
function isRoutine(req, res) {
  const path = pathOf(req)
  return (
    path === '/ready' ||
    (res.statusCode < 400 && (POLLS_WITH_A_BODY.includes(path) || READS.includes(req.method)))
  )
}

// The path alone: no header, query or body, so no token, password or note.
const line = (tokens, req, res) =>
  [
    tokens.date(req, res, 'iso'),
    req.method,
    pathOf(req),
    tokens.status(req, res) ?? 'aborted',
    `${tokens['total-time'](req, res, 0) ?? '-'} ms`,
  ].join(' ')

export const requestLog = (log) =>
  morgan(line, { skip: isRoutine, stream: { write: (text) => log(text.trimEnd()) } })
