/** Whether `other` has each of `one`'s fields, but for the `ignored` name, with the very same value. */
export const hasSameFields = (one, other, ignored) =>
  Object.keys(one).every((name) => name === ignored || one[name] === other?.[name])
