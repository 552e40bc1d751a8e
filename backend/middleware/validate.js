import { Refusal } from '../errors.js'

/** Checks `req.query` or `req.body` against a joi schema, and leaves the clean values in `req.input`. */
export const validate = (part, schema) => (req, res, next) => {
  const { error, value } = schema.validate(req[part] ?? {}, { stripUnknown: { objects: true } })
  if (error) throw new Refusal(400, error.message)
  req.input = value
  next()
}
