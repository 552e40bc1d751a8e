import { randomUUID } from 'expo-crypto'
import { client } from '@/src/api/client'
import { session } from '@/src/services/device'
import * as secrets from '@/src/services/storage/secrets'
import { createSandboxBilling } from './createSandboxBilling'

/** `{ sandbox, isOnSale(), purchase(), restore(), currentPlan() }`. A store's own billing would go here. */
export const BillingService = createSandboxBilling({ http: client.http, session, secrets, newId: randomUUID })
