// A chain as scripts save it: lists of records, or of columns, at any depth. Each is read as a table.
import { refuse } from '../errors.js'
import { tooManyParts } from '../snapshots/limits.js'
import { checkNoComplaint } from './document.js'
import { isRecord } from './jsonFields.js'
import { matchHeaders } from './table/headers.js'
import { readTables } from './table/index.js'
import { tableHeadedBy, visitorOf } from './table/table.js'

const MAX_DEPTH = 8
const MAX_PARTS = 20_000
// What a list takes from the objects around it. A bid or a volume out there is the stock's.
const INHERITED = ['symbol', 'underlying', 'expiry', 'spot', 'spotClose', 'observed']

// Yahoo writes each figure as { raw, fmt }.
const isGroup = (value) => typeof value === 'object' && value !== null && typeof value.raw !== 'number'
function toCell(written) {
  if (typeof written === 'number' || typeof written === 'string') return written
  const value = written?.raw ?? written ?? ''
  return typeof value === 'number' || typeof value === 'string' ? value : JSON.stringify(value)
}
const headsChain = (keys) => tableHeadedBy(keys)?.kind === 'chain'
const isContract = (value) =>
  isRecord(value) && headsChain(Object.keys(value).filter((key) => !isGroup(value[key])))

function hasOnlyKeys(record, keys) {
  let index = 0
  for (const key in record) if (key !== keys[index++]) return false
  return true
}

function fromRecords(records) {
  const keys = new Set()
  let previous = []
  for (const record of records) {
    if (!isRecord(record)) refuse('its list of contracts also holds something else')
    if (!hasOnlyKeys(record, previous)) for (const key of (previous = Object.keys(record))) keys.add(key)
  }
  return { keys: [...keys], items: records, valueOf: (record, key) => record[key] }
}

// A column is an array, or as pandas writes it, an object by row number.
function fromColumns(node, keys) {
  const items = Array.isArray(node[keys[0]]) ? [...node[keys[0]].keys()] : Object.keys(node[keys[0]])
  const lengthOf = (column) => (Array.isArray(column) ? column : Object.keys(column)).length
  if (keys.some((key) => lengthOf(node[key]) !== items.length)) refuse('its columns are of different lengths')
  return { keys, items, valueOf: (row, key) => node[key][row] }
}

function fromRows(columns, rows) {
  if (rows.some((row) => row?.length !== columns.length)) refuse('its rows are of different lengths')
  return { keys: columns, items: rows, valueOf: (row, key) => row[columns.indexOf(key)] }
}

const knownKeys = (keys, fields = Object.values(matchHeaders(keys))) =>
  keys.filter((_, index) => fields.some((columns) => columns?.some((column) => column.index === index)))
const isHeader = (value) =>
  Array.isArray(value) && value.every((cell) => typeof cell === 'string') && headsChain(value)

function listIn(node) {
  if (Array.isArray(node)) {
    if (isHeader(node[0])) return fromRows(node[0], node.slice(1))
    return node.slice(0, 20).some(isContract) ? fromRecords(node) : null
  }
  if (isHeader(node.columns) && Array.isArray(node.data)) return fromRows(node.columns, node.data)
  const groups = Object.keys(node).filter((key) => isGroup(node[key]))
  if (headsChain(groups)) return fromColumns(node, knownKeys(groups))
  return isContract(node[groups[0]]) ? fromRecords(groups.map((key) => node[key])) : null
}

function toTable({ keys, items, valueOf }, path, around) {
  const own = knownKeys(keys)
  const [ownFields, outerFields] = [own, Object.keys(around)].map(matchHeaders)
  const inherited = knownKeys(
    Object.keys(around),
    INHERITED.filter((field) => !ownFields[field]).map((field) => outerFields[field]),
  )
  const header = [...own, ...inherited]
  const template = [...own, ...inherited.map((key) => toCell(around[key]))]
  function cellsOf(item) {
    const cells = template.slice()
    for (let index = 0; index < own.length; index++) cells[index] = toCell(valueOf(item, own[index]))
    return cells
  }
  const table = { kind: 'chain', header, fields: matchHeaders(header), titles: [], hasOnlyRecords: true }
  return { ...table, name: path.join(' '), visitRows: visitorOf(items, cellsOf) }
}

function findTables(json) {
  let parts = 0
  function search(node, path, around) {
    if (++parts > MAX_PARTS) throw tooManyParts()
    const list = listIn(node)
    if (list) return [toTable(list, path, around)]
    if (path.length === MAX_DEPTH) return []
    const within = (known, key) => (isGroup(node[key]) ? search(node[key], [...path, key], known) : [])
    if (Array.isArray(node)) return node.flatMap((_, index) => within(around, index))
    const keys = Object.keys(node)
    const facts = knownKeys(keys.slice(0, 100).filter((key) => !isGroup(node[key])))
    const known = { ...around, ...Object.fromEntries(facts.map((key) => [key, node[key]])) }
    return keys.flatMap((key) => within(known, key))
  }
  return search(json, [], {})
}

export const flatJson = {
  matches: ({ json }) => json,

  read({ json }, options) {
    const tables = findTables(json)
    if (tables.length > 0) return readTables(tables, options)
    checkNoComplaint(json)
    return refuse('its JSON holds no option chain with open interest', { isUnrelated: true })
  },
}
