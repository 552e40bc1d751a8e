import Joi from 'joi'
import { LRUCache } from 'lru-cache'
import { stillReading } from '../errors.js'
import { createMarketReplier } from './encodedReply.js'
import { checkInput } from './validate.js'

const CHECKED_CHARACTERS = 2 ** 20

/**
 * Gives `poll(fields, build, versionOf)`, the handler of a route that clients ask again and again. It checks the
 * query against joi `fields`, and replies with `build(input)`, which runs only when `versionOf(input)` changes.
 */
export function createPollHandlers(feed) {
  const reply = createMarketReplier(feed)
  // A poll repeats its address, so each address is parsed and checked once.
  const checked = new LRUCache({ maxSize: CHECKED_CHARACTERS, sizeCalculation: (_, url) => url.length })
  const source = Joi.valid(feed.source)
    .empty('')
    .messages({ 'any.only': '{{#label}} must be simulated or real' })

  return function poll(fields, build, versionOf) {
    const schema = Joi.object({ ...fields, source })

    function check(req) {
      const input = checkInput(schema, req.query)
      const query = { input, key: req.route.path + JSON.stringify(input, Object.keys(fields)) }
      checked.set(req.url, query)
      return query
    }

    return async (req, res) => {
      const { input, key } = checked.get(req.url) ?? check(req)
      if (!(await feed.ready())) throw stillReading()
      await reply(req, res, { key, version: await versionOf(input), build: () => build(input) })
    }
  }
}
