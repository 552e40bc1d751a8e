import { createInterface } from 'node:readline'
import { Writable } from 'node:stream'

/** From the terminal, unseen and twice; or the first line of a pipe. An argument would show in history and in `ps`. */
export async function readPassword() {
  const terminal = Boolean(process.stdin.isTTY)
  const nowhere = new Writable({ write: (chunk, encoding, done) => done() })
  const input = createInterface({ input: process.stdin, output: nowhere, terminal, historySize: 0 })
  const lines = input[Symbol.asyncIterator]()

  async function ask(prompt) {
    if (terminal) process.stderr.write(prompt)
    const { value, done } = await lines.next()
    if (terminal) process.stderr.write('\n')
    if (done) throw new Error('No password was given.')
    return value
  }

  try {
    const password = await ask('New password: ')
    if (terminal && password !== (await ask('Once more: '))) throw new Error('The two passwords differ.')
    return password
  } finally {
    input.close()
  }
}
