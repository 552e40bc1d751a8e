import { join } from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { AxiosError } from 'axios'
import { client } from '@/src/api/client'
import { queryClient } from '@/src/api/queryClient'
import { database } from '@/src/services/storage/database'
import { marketRoutes, NOW } from './market'

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library'

const APP_FOLDER = join(__dirname, '..', 'app')

/** Thrown by a route to answer with an error. A null status is a server that cannot be reached. */
export const refusal = (status, message, details) => Object.assign(new Error(message), { status, details })

function standInServer(routes, requests) {
  return async (config) => {
    const name = `${config.method.toUpperCase()} ${config.url}`
    const input = typeof config.data === 'string' ? JSON.parse(config.data) : (config.params ?? {})
    requests.push({ name, input })
    const headers = { 'x-feed-now': NOW }
    try {
      if (!routes[name]) throw refusal(404, `No stand-in for ${name}`)
      return {
        status: 200,
        headers,
        config,
        data: { success: true, source: 'simulated', ...(await routes[name](input, config)) },
      }
    } catch ({ status, message, details }) {
      const response =
        status === null
          ? undefined
          : { status: status ?? 500, headers, data: { success: false, message, ...details } }
      throw new AxiosError(message, undefined, config, undefined, response)
    }
  }
}

/** Moves the fake clock on, and lets what was waiting on it finish. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Gives an element the size that layout would. */
export const layOut = (element, width = 340, height = 320) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } })

/**
 * Launches the whole app at `url` against a stand-in server. `routes` maps 'GET /path' to a function from the
 * query or body to the reply's fields; the returned `routes` can be changed during the test.
 */
export async function renderApp(url, routes = {}) {
  const server = { routes: { ...marketRoutes(), ...routes }, requests: [] }
  client.http.defaults.adapter = standInServer(server.routes, server.requests)
  queryClient.clear()
  renderRouter(APP_FOLDER, { initialUrl: url })
  for (let round = 0; round < 4; round++) await pass(10)
  return server
}

/** Closes the app, keeping what it stored. */
export const closeApp = () => screen.unmount()

afterEach(async () => {
  await AsyncStorage.clear()
  await database.transaction(async (db) => {
    const tables = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'")
    for (const { name } of tables) await db.runAsync(`DELETE FROM ${name}`)
  })
  client.offline.set(false)
})
