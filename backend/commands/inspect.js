import { addFileOptions } from './options.js'

async function inspect(file, { json, greeks, ...options }) {
  const [{ readMarketFile }, { locate }, reports] = await Promise.all([
    import('../readers/index.js'),
    import('../errors.js'),
    import('./inspectReport.js'),
  ])
  const content = await readMarketFile(file, options)
  const print = (report, format) => console.log(json ? JSON.stringify(report) : format(report))
  if (content.snapshots.length === 0) return print(reports.otherReport(content), reports.formatOtherReport)

  const snapshots = locate(
    () => file,
    () => reports.snapshotsToReport(content.snapshots, options.symbol),
  )
  if (snapshots.length > 1) {
    console.error(`${file} holds ${snapshots.length} snapshots. This is the newest; --as-of picks another.`)
  }
  print(reports.chainReport(snapshots.at(-1), greeks), reports.formatChainReport)
}

export function addInspectCommand(program) {
  const command = program
    .command('inspect')
    .description("print a chain file's volume, open interest and max pain, a row per series")
    .argument('<file>', 'a Cboe, Barchart, yfinance or end-of-day file')
    .option('--json', 'print JSON')
    .option('--greeks', "add each contract's IV, Greeks and parity gap")
  addFileOptions(command).action(inspect)
}
