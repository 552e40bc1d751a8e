import { InvalidArgumentError, Option } from 'commander'
import { counted } from '../../shared/counted.js'
import { isDate } from '../../shared/market/dates.js'
import { newYorkInstant } from '../../shared/market/newYork.js'
import { isSymbol, normalizeSymbol } from '../../shared/market/symbols.js'
import { POLLING } from '../config/market.js'
import { addFileOptions, dataDirOption, numberBetween } from './options.js'

const ISO_TIME =
  /^(20[1-8]\d-\d\d-\d\d)(?:T([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(Z|[+-]\d\d:?\d\d)?)?$/

// Without a zone it is New York's time, so that one command means the same on every machine.
function parseClock(text) {
  const [, date, hours = 12, minutes = 0, seconds = 0, zone] = ISO_TIME.exec(text) ?? []
  const wallMinutes = hours * 60 + Number(minutes) + seconds / 60
  const ms = isDate(date) ? (zone ? Date.parse(text) : newYorkInstant(date, wallMinutes)) : NaN
  if (!Number.isNaN(ms)) return Math.round(ms)
  throw new InvalidArgumentError('Expected an ISO time from 2010 to 2089, such as 2026-07-17T16:00:00Z.')
}

function parseSymbols(text) {
  const symbols = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(normalizeSymbol)
  if (symbols.length > 0 && symbols.every(isSymbol)) return [...new Set(symbols)]
  throw new InvalidArgumentError('Expected symbols with commas between, such as SPY,SPX.')
}

// The addresses are checked by the poller, since commander's own error would print them, key and all.
function pollOptionsOf(options, command) {
  const { poll: url, pollIndex: indexUrl, pollSymbols: symbols = [], pollMaxSymbols: maxSymbols } = options
  if ((url ?? indexUrl) === undefined) {
    const isGiven = (option) => command.getOptionValueSource(option.attributeName()) === 'cli'
    const stray = command.options.find((option) => option.long.startsWith('--poll-') && isGiven(option))
    if (stray) throw new Error(`${stray.long} needs --poll.`)
    return undefined
  }
  const any = Boolean(options.pollAny || options.sandbox)
  if (!any && symbols.length === 0) throw new Error('--poll needs --poll-symbols or --poll-any.')
  if (symbols.length > maxSymbols)
    throw new Error(`--poll-symbols has over ${counted(maxSymbols, 'symbol')}. Raise --poll-max-symbols.`)
  const { pollEvery: everySeconds, pollMaxRequests: maxRequests, pollTimeout: timeoutSeconds } = options
  return { url, indexUrl, symbols, any, everySeconds, maxSymbols, maxRequests, timeoutSeconds }
}

function closeOnSignal(server) {
  const signals = ['SIGINT', 'SIGTERM']
  let closing
  // Ctrl-C under npm arrives twice, from the terminal and from npm, so a repeat must not cut the close short.
  for (const signal of signals)
    process.on(signal, () => (closing ??= server.close().then(() => process.exit())))
}

async function serve(options, command) {
  const { host, port, dataDir, memory, files = [], clock, seed, symbol, asOf, rate } = options
  if (files.length === 0 && (symbol ?? asOf))
    throw new Error('--symbol and --as-of describe files, so they need --files.')
  const polling = pollOptionsOf(options, command)
  const source = options.feed ?? (files.length > 0 || polling ? 'real' : 'simulated')
  // The server outlives whatever was reading its log.
  process.stdout.on('error', () => {})
  const { readSettings } = await import('../config/settings.js')
  const settings = readSettings(options)
  const { startServer } = await import('../server.js')
  const server = await startServer({
    host,
    port,
    settings,
    storeOptions: { databaseUrl: settings.databaseUrl, dataDir, memory },
    feedOptions: { source, seed, startAt: clock, files, fileOptions: { symbol, asOf, rate } },
    pollOptions: polling && { ...polling, header: settings.pollHeader, key: settings.pollKey },
  })
  closeOnSignal(server)
  const notes = [`${source} feed`, settings.sandbox && 'sandbox purchases', memory && 'nothing is saved']
  console.log(`Options Volume Chart is at ${server.url} (${notes.filter(Boolean).join(', ')})`)
}

export function addServeCommand(program) {
  const command = program
    .command('serve')
    .description('run the API and the web app')
    .option('--port <port>', 'the port; 0 takes a free one', numberBetween(0, 65_535, { whole: true }), 4747)
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .addOption(dataDirOption())
    .addOption(new Option('--memory', 'keep everything in memory, and save nothing').conflicts('dataDir'))
    .addOption(
      new Option('--feed <feed>', 'what a device shows until it chooses (default: simulated)').choices([
        'simulated',
        'real',
      ]),
    )
    .option('--files <path...>', 'read these files and watch these folders; implies --feed real')
    .option(
      '--poll <url>',
      'fetch chains from here, with {symbol} and {key} (POLL_KEY) filled in; implies --feed real',
    )
    .option('--poll-index <url>', 'the address for indexes, where it differs')
    .option('--poll-symbols <list>', 'the symbols to fetch first, such as SPY,SPX', parseSymbols)
    .option('--poll-any', 'also fetch what users open, list or set an alert on; --sandbox implies it')
    .option(
      '--poll-every <seconds>',
      `the period, at all hours (default: ${POLLING.seconds} in trading hours, else ${POLLING.secondsWhenClosed})`,
      numberBetween(0.1, 86_400),
    )
    .option(
      '--poll-max-symbols <count>',
      'the most symbols to follow',
      numberBetween(1, 1000, { whole: true }),
      POLLING.maxSymbols,
    )
    .option(
      '--poll-max-requests <count>',
      'the most requests a minute',
      numberBetween(1, 60_000, { whole: true }),
      POLLING.maxRequests,
    )
    .option(
      '--poll-timeout <seconds>',
      'how long a request may take',
      numberBetween(0.1, 300),
      POLLING.timeoutSeconds,
    )
    .option('--clock <time>', 'start the simulated market at this ISO time', parseClock)
    .option(
      '--seed <number>',
      'which simulated market (default: 1)',
      numberBetween(0, 2 ** 32 - 1, { whole: true }),
    )
    .option('--sandbox', 'accept sandbox purchases')
  addFileOptions(command).action(serve)
}
