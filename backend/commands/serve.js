import { InvalidArgumentError, Option } from 'commander'
import { isDate } from '../../shared/market/dates.js'
import { newYorkInstant } from '../../shared/market/newYork.js'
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

function chooseSource({ feed, files, symbol, asOf }) {
  if (!files && (symbol ?? asOf))
    throw new Error('--symbol and --as-of describe files, so they need --files.')
  return feed ?? (files ? 'real' : 'simulated')
}

function closeOnSignal(server) {
  const signals = ['SIGINT', 'SIGTERM']
  let closing
  // Ctrl-C under npm arrives twice, from the terminal and from npm, so a repeat must not cut the close short.
  for (const signal of signals)
    process.on(signal, () => (closing ??= server.close().then(() => process.exit())))
}

async function serve(options) {
  const { host, port, dataDir, memory, files = [], clock, seed, symbol, asOf, rate } = options
  const source = chooseSource(options)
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
    .option('--clock <time>', 'start the simulated market at this ISO time', parseClock)
    .option(
      '--seed <number>',
      'which simulated market (default: 1)',
      numberBetween(0, 2 ** 32 - 1, { whole: true }),
    )
    .option('--sandbox', 'accept sandbox purchases')
  addFileOptions(command).action(serve)
}
