import { config as loadDotenv } from 'dotenv'

/** Adds `.env` to the environment. An empty variable means unset, and still overrides the file. */
export function loadEnvironment() {
  loadDotenv({ quiet: true })
  for (const [name, value] of Object.entries(process.env)) if (value.trim() === '') delete process.env[name]
}
