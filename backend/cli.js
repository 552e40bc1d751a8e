#!/usr/bin/env node
import { Command } from 'commander'
import { addInspectCommand } from './commands/inspect.js'
import { addOperatorCommands } from './commands/operator.js'
import { addServeCommand } from './commands/serve.js'
import { loadEnvironment } from './config/environment.js'

loadEnvironment()

// Each command imports its heavy modules when it runs, so `inspect` never loads the server.
const program = new Command('options-volume-chart').description('Options volume, open interest and max pain')
addServeCommand(program)
addInspectCommand(program)
addOperatorCommands(program)

try {
  await program.parseAsync()
} catch (error) {
  console.error(`error: ${error.message.split('\n')[0]}`)
  process.exit(1)
}
