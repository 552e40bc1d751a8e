import { counted } from '../../shared/counted.js'
import { dataDirOption, numberBetween } from './options.js'
import { readPassword } from './readPassword.js'

/** An action on the database that `serve` would open. `task` gives the line to print. */
const onDatabase = (task) =>
  async function action(argument, options) {
    const { readSettings } = await import('../config/settings.js')
    const { openStore } = await import('../db/index.js')
    const { createServices } = await import('../services/index.js')
    const settings = readSettings()
    const store = await openStore({ databaseUrl: settings.databaseUrl, dataDir: options.dataDir })
    try {
      const services = createServices({ feeds: [], store, settings })
      console.log(await task(argument, { ...options, ...services, store }))
    } finally {
      await store.close()
    }
  }

async function grant(email, { months, accounts, billing }) {
  const user = await accounts.findAccount(email)
  const { planExpiresAt } = await billing.grant(user, months)
  return `${user.email} has the Advanced plan until ${planExpiresAt}.`
}

async function setPassword(email, { accounts }) {
  const user = await accounts.findAccount(email)
  await accounts.setPassword(user, await readPassword())
  return `${user.email} has a new password, and is signed out everywhere.`
}

async function countAccounts(store) {
  const count = await store.accounts.count()
  return counted(count, 'account')
}

async function backUp(file, { store }) {
  await store.backups.save(file)
  return `Saved the database, with ${await countAccounts(store)}, to ${file}.`
}

async function restore(file, { store }) {
  await store.backups.restore(file)
  return `Restored the database, with ${await countAccounts(store)}. Devices will send what it lacks.`
}

const forget = async (...args) => (await import('./forget.js')).forget(...args)

export function addOperatorCommands(program) {
  const add = (usage, description, task) =>
    program.command(usage).description(description).addOption(dataDirOption()).action(onDatabase(task))

  add('grant <email>', 'give an account the Advanced plan', grant).option(
    '--months <count>',
    'how long, on top of what it has left',
    numberBetween(1, 1200, { whole: true }),
    1,
  )
  add('set-password <email>', "set an account's password, read from the terminal or a pipe", setPassword)
  add('backup <file>', 'save the whole database to a new file', backUp)
  add('restore <file>', 'replace the whole database with a backup; stop the servers first', restore)
  add('forget <symbol>', "remove a symbol's real market data", forget)
    .option('--date <date>', "only that day's open interest, volume and prices")
    .option('--yes', 'do not ask first')
}
