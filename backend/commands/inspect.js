import { Option } from 'commander'
import { Refusal } from '../errors.js'
import { describeRefusal, readFileBytes } from '../sources/file.js'
import { addFileOptions } from './options.js'

async function report(file, { json, greeks, model, ...options }) {
  const [{ readMarketBytes }, reports] = await Promise.all([
    import('../readers/index.js'),
    import('./inspectReport.js'),
  ])
  const content = await readMarketBytes(await readFileBytes(file), { ...options, name: file })
  const print = (report, format) => console.log(json ? JSON.stringify(report) : format(report))
  if (content.snapshots.length === 0) return print(reports.otherReport(content), reports.formatOtherReport)

  const snapshots = reports.snapshotsToReport(content.snapshots, options.symbol)
  if (snapshots.length > 1) {
    console.error(`${file} holds ${snapshots.length} snapshots. This is the newest; --as-of picks another.`)
  }
  if (content.nextUrl) console.error(`${file} is one page of a longer reply, so its chain is not whole.`)
  print(reports.chainReport(snapshots.at(-1), { greeks, model }), reports.formatChainReport)
}

const inspect = (file, options) =>
  report(file, options).catch((error) => {
    throw error instanceof Refusal ? new Error(describeRefusal(file, error)) : error
  })

export function addInspectCommand(program) {
  const command = program
    .command('inspect')
    .description("print a chain file's volume, open interest and max pain, a row per series")
    .argument('<file>', 'a chain as CSV, JSON or an .xlsx workbook')
    .option('--json', 'print JSON')
    .option('--greeks', "add each contract's IV, Greeks and parity gap")
    .addOption(
      new Option('--model <model>', 'how --greeks values stock and ETF options')
        .choices(['european', 'american'])
        .default('european'),
    )
  addFileOptions(command).action(inspect)
}
