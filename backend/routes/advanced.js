import { Router } from 'express'

export const advancedRoutes = () => Router()
