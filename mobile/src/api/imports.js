// The operator's routes, which change what the real feed holds.
import { MINUTE } from '@ovc/shared'
import { readSecret, writeSecret } from '@/src/services/storage/secrets'
import { client } from './client'
import { MARKET_KEY } from './feed'
import { POLL_MS } from './market'
import { queryClient } from './queryClient'

const TOKEN = 'operatorToken'
const IMPORTS_KEY = ['imports']
const CHANGE_TIMEOUT_MS = 10 * MINUTE

async function asOperator(request, token) {
  token ??= await readSecret(TOKEN)
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) }
  return (await client.http.request({ ...request, headers, operator: true })).data
}

const ACCESS_BY_STATUS = { 401: 'token', 403: 'closed' }

/** What the real feed holds, when `access` is 'open'. Otherwise that is 'token' or 'closed'. */
export const importsQuery = {
  queryKey: IMPORTS_KEY,
  async queryFn({ signal }) {
    try {
      return { access: 'open', ...(await asOperator({ url: '/imports', signal })) }
    } catch (error) {
      if (!ACCESS_BY_STATUS[error.status]) throw error
      return { access: ACCESS_BY_STATUS[error.status] }
    }
  },
  refetchInterval: ({ state }) => (state.data?.access ?? 'open') === 'open' && POLL_MS,
}

/** Resolves to the new holdings, or to the last known ones. */
export async function refreshImports() {
  await queryClient.refetchQueries({ queryKey: IMPORTS_KEY })
  return queryClient.getQueryData(IMPORTS_KEY)?.holdings ?? []
}

/** Keeps the token only if the server accepts it. */
export async function saveOperatorToken(token) {
  await asOperator({ url: '/imports' }, token)
  await writeSecret(TOKEN, token)
  await refreshImports()
}

async function change(request) {
  const reply = await asOperator({ ...request, timeout: CHANGE_TIMEOUT_MS })
  // Screens behind this one must not open on what was true before.
  queryClient.resetQueries({
    queryKey: [MARKET_KEY],
    predicate: ({ state }) => state.data?.source !== 'simulated',
  })
  return reply
}

/** `body` is a browser's File, or a phone's `{ uri }`, which React Native reads from disk by itself. */
export const importFile = ({ name, body }, answers, onProgress) =>
  change({
    method: 'post',
    url: '/imports',
    params: { name, ...answers },
    data: body,
    headers: { 'Content-Type': 'application/octet-stream' },
    transformRequest: [],
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })

export async function removeData(symbol, date) {
  await change({ method: 'delete', url: '/feed', params: { symbol, date } })
  await refreshImports()
}
