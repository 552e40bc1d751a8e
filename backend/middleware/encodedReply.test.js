import express from 'express'
import supertest from 'supertest'
import { expect, onTestFinished, test } from 'vitest'
import { listen } from '../server.js'
import { createMarketReplier } from './encodedReply.js'

test('past its size the cache drops the oldest reply, and still sends one that is too large to keep', async () => {
  const reply = createMarketReplier({ source: 'real', now: () => 0 }, { maxBytes: 30_000 })
  const built = []
  const app = express().get('/:size', (req, res) => {
    const { size } = req.params
    const build = () => built.push(size) && { text: 'x'.repeat(size) }
    return reply(req, res, { key: size, version: 'same', build })
  })
  const server = await listen(app, '127.0.0.1', 0)
  onTestFinished(() => server.close().closeAllConnections())

  for (const size of [10_001, 10_002, 10_002, 10_003, 10_001, 50_000, 50_000]) {
    expect((await supertest(server).get(`/${size}`)).body.text).toHaveLength(size)
  }
  expect(built.map(Number)).toEqual([10_001, 10_002, 10_003, 10_001, 50_000, 50_000])
})
