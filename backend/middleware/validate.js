import { Refusal } from '../errors.js'

/** The clean values of `input`, or a 400 that names the field. */
export function checkInput(schema, input) {
  const { error, value } = schema.validate(input ?? {}, { stripUnknown: { objects: true } })
  if (error) throw new Refusal(400, error.message)
  return value
}

/** Checks `req.query` or `req.body` against a joi schema, and leaves the clean values in `req.input`. */
export const validate = (part, schema) => (req, res, next) => {
  req.input = checkInput(schema, req[part])
  next()
}
