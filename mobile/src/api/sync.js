/** The sync routes as the holder of `token`. A sync keeps to the token that it began with, whoever signs in. */
export function syncApi(http, token) {
  const headers = { Authorization: `Bearer ${token}` }
  return {
    pull: async (since) => (await http.get('/sync', { params: { since }, headers })).data,
    push: async (batch) => (await http.put('/sync', batch, { headers })).data.results,
  }
}
