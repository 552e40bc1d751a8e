import { Router } from 'express'

export const feedRoutes = () => Router()
